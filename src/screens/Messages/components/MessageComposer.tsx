import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { ThreadSubject } from '../../../../domain/messaging/threadSubject';
import { IconCircle } from '../../../components/content/IconCircle';
import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { useInputStyles } from '../../../components/forms/useInputStyles';
import { Row } from '../../../components/layout/Row';
import { useTheme } from '../../../components/theme/ThemeContext';
import { radius, sizes } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { usePlatform } from '../../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { PhotoSourceSheet } from '../../Common/photos/PhotoSourceSheet';

const MAX_INPUT_HEIGHT = 132;

export function MessageComposer({ subject }: { subject: ThreadSubject }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const inputStyles = useInputStyles();
  const { messenger } = useAccount();
  const { permissions, reportError } = usePlatform();
  const { runAction, errorMessage } = useAction();
  const [text, setText] = useState('');
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const [hasSentMessage, setHasSentMessage] = useState(false);
  const hasText = text.trim() !== '';
  useUnsavedChangesGuard(hasText);

  // The permission first matters when a reply is expected.
  useEffect(() => {
    if (hasSentMessage) {
      permissions.requestPermission('notifications').catch(reportError);
    }
  }, [hasSentMessage, permissions, reportError]);

  /** Clears the field at once, so that typing can continue, and restores the text after a failure. */
  async function sendText(): Promise<void> {
    setText('');
    try {
      await messenger.sendText(subject, text);
      setHasSentMessage(true);
    } catch (error) {
      setText(laterText => text + laterText);
      throw error;
    }
  }

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Row gap="sm" align="flex-end">
        <IconButton
          icon="camera-outline"
          tone="brand"
          accessibilityLabel={t('common.addPhoto')}
          onPress={() => setIsPhotoSheetOpen(true)}
        />
        <View style={[inputStyles.box, styles.box]}>
          <TextInput
            multiline
            numberOfLines={hasText ? undefined : 1}
            aria-label={t('messages.message')}
            placeholder={t('messages.message')}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.mutedText}
            value={text}
            onChangeText={setText}
            style={[inputStyles.input, styles.input]}
          />
        </View>
        <Touchable
          aria-label={t('messages.send')}
          disabled={!hasText}
          style={styles.sendButton}
          onPress={() => runAction(sendText)}
        >
          <IconCircle icon="send" tone={hasText ? 'gradient' : 'neutral'} />
        </Touchable>
      </Row>
      {isPhotoSheetOpen && (
        <PhotoSourceSheet
          onPick={photo => messenger.sendPhoto(subject, photo)}
          onClose={() => setIsPhotoSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: sizes.touchTarget, borderRadius: radius.sheet },
  input: { maxHeight: MAX_INPUT_HEIGHT },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
