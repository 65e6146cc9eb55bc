import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { useInbox } from '../hooks/useInbox';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadIds } = useInbox();

  return (
    <IconButton
      icon="notifications-outline"
      accessibilityLabel={t('notifications.title')}
      badgeCount={unreadIds.length}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
