import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { PermissionBanner } from '../../Common/PermissionBanner';

export function ReminderPermissionBanner() {
  const { t } = useTranslation();
  const { hasPermission } = useNotificationPermission();
  return hasPermission ? null : <PermissionBanner message={t('health.notificationsDenied')} />;
}
