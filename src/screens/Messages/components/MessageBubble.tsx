import { memo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/content/AppText';
import { Icon, type IconName } from '../../../components/content/Icon';
import { createStyles } from '../../../components/theme/createStyles';
import { radius, spacing } from '../../../constants/theme';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import type { MessageItem } from '../../../services/messaging/threadItems';
import { joinDetails } from '../../../utils/joinDetails';
import { MessagePhoto } from './MessagePhoto';

const STATUS_ICONS: Record<NonNullable<MessageItem['status']>, IconName> = {
  waiting: 'time-outline',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  read: 'checkmark-done-circle',
  failed: 'alert-circle',
};

function MessageBubbleView({ content, senderName, status: messageStatus, time }: MessageItem) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { uploads } = useAccount().files;
  const isUploading = useSyncExternalStore(
    uploads.entries.subscribe,
    () => content.type === 'photo' && uploads.findEntry(content.fileId) !== undefined,
  );
  const status = isUploading && messageStatus !== 'failed' ? 'waiting' : messageStatus;
  const isOwn = status !== null;
  const detailColor = isOwn ? 'onBrand' : 'muted';

  return (
    <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
      {senderName !== null && (
        <AppText variant="badge" color="info" style={styles.text}>
          {senderName}
        </AppText>
      )}
      {content.type === 'photo' && <MessagePhoto photo={content} />}
      {content.type === 'text' && (
        <AppText selectable color={isOwn ? 'onBrand' : 'text'} style={styles.text}>
          {content.text}
        </AppText>
      )}
      {content.type === 'corrupt' && (
        <AppText color={detailColor} style={[styles.text, styles.corruptText]}>
          {t('messages.previews.corrupt')}
        </AppText>
      )}
      <View style={styles.details}>
        <AppText variant="tab" color={detailColor}>
          {joinDetails(formatTime(time), status && t(`messages.statuses.${status}`))}
        </AppText>
        {status && <Icon name={STATUS_ICONS[status]} size={15} color="onBrand" />}
      </View>
    </View>
  );
}

export const MessageBubble = memo(MessageBubbleView);

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '84%',
    marginVertical: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.card,
  },
  ownBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.brand,
  },
  otherBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  corruptText: { fontStyle: 'italic' },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
}));
