import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { usePlatform } from '../../hooks/useServices';

/** message names the denied permission and the alternative. */
export function PermissionBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const { permissions, reportError } = usePlatform();
  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      message={message}
      action={{
        label: t('common.openSettings'),
        onPress: () => permissions.openSettings().catch(reportError),
      }}
    />
  );
}
