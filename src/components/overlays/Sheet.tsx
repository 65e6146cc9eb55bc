import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, sizes, spacing } from '../../constants/theme';
import { ButtonPair } from '../controls/ButtonPair';
import { Banner } from '../feedback/Banner';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { createStyles } from '../theme/createStyles';
import { useReducedMotion } from '../theme/ThemeProvider';
import { OverlayVisibilityContext } from './OverlayVisibilityContext';
import { SheetHeader } from './SheetHeader';
import { Toast } from './Toast';

interface SheetProps {
  title: string;
  footer?: ReactNode;
  errorMessage?: string | null;
  /** When true, closing asks first. */
  hasUnsavedChanges?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open while mounted. */
export function Sheet({
  title,
  footer,
  errorMessage,
  hasUnsavedChanges,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isVisible = useContext(OverlayVisibilityContext);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = hasUnsavedChanges ? () => setIsConfirmingClose(!isConfirmingClose) : onClose;

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { paddingTop: insets.top }]}
      >
        <Pressable aria-hidden accessible={false} onPress={requestClose} style={styles.backdrop} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <SheetHeader title={title} onClose={requestClose} />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {/* iOS presents one modal at a time, so the question replaces the footer. */}
          {isConfirmingClose ? (
            <View style={styles.footer}>
              <Banner tone="warning" icon="warning-outline" message={t('common.discardMessage')} />
              <ButtonPair
                secondary={{ label: t('common.discard'), onPress: onClose }}
                primary={{
                  label: t('common.keepEditing'),
                  onPress: () => setIsConfirmingClose(false),
                }}
              />
            </View>
          ) : (
            <View style={styles.footer}>
              <ErrorBanner message={errorMessage} />
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
      {/* The backdrop dims the app's own toast, so this copy covers it. */}
      <Toast aria-hidden />
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { flex: 1, backgroundColor: colors.backdrop },
  backdrop: { flex: 1, minHeight: sizes.touchTarget },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
