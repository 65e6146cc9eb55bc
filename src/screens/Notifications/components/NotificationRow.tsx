import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NotificationRecord } from '../../../../domain/notifications/notification';
import { getNotificationCategory } from '../../../../domain/notifications/notificationCategory';
import { AppText } from '../../../components/content/AppText';
import { ListRow } from '../../../components/layout/ListRow';
import { createStyles } from '../../../components/theme/createStyles';
import { radius } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeNotification } from '../../../services/notifications/describeNotification';
import { CATEGORY_APPEARANCES } from '../categoryAppearances';

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: NotificationRecord;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const { title, body } = describeNotification(t, formatters, notification);
  const { icon, tone } = CATEGORY_APPEARANCES[getNotificationCategory(notification.type)];
  const isUnread = notification.readAt === null;

  return (
    <ListRow
      icon={icon}
      tone={isUnread ? tone : 'neutral'}
      title={title}
      subtitle={body}
      trailing={
        isUnread && <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />
      }
      onPress={onPress}
    >
      <AppText variant="tab" color={isUnread ? 'brand' : 'muted'}>
        {formatters.formatElapsedTime(notification.createdAt)}
      </AppText>
    </ListRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: colors.brand },
}));
