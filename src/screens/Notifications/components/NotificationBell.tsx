import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { useRecords } from '../../../hooks/useRecords';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: unreadNotifications } = useRecords('notifications', { view: 'unread' });

  return (
    <IconButton
      icon="notifications-outline"
      accessibilityLabel={t('notifications.title')}
      badgeCount={unreadNotifications?.length}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
