import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { usePlatform } from '../../../hooks/useServices';
import { PermissionBanner } from '../../Common/PermissionBanner';

export function ReminderPermissionBanner() {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const { data: isGranted, refetch } = useQuery({
    queryKey: ['permission', 'notifications'],
    queryFn: () => permissions.hasPermission('notifications'),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refetch());
    return () => subscription.remove();
  }, [refetch]);

  return isGranted === false ? (
    <PermissionBanner message={t('health.notificationsDenied')} />
  ) : null;
}
