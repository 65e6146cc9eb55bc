import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { useDriverTracker } from '../../../hooks/useDriverTracker';
import { PermissionBanner } from '../../Common/PermissionBanner';

/** Shown while a trip has no position, since the buyer then cannot follow it. */
export function TripLocationBanner() {
  const { t } = useTranslation();
  const tracker = useDriverTracker();
  const { requestPosition, failure } = useCurrentPosition();

  if (failure === 'denied') {
    return <PermissionBanner message={t('common.locationDenied')} />;
  }
  return (
    <Banner
      tone="warning"
      icon="locate-outline"
      message={t('delivery.noPosition')}
      action={{
        label: t('common.retry'),
        onPress: () => requestPosition().then(tracker.refreshWatch),
      }}
    />
  );
}
