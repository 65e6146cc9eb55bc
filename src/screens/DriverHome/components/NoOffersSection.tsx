import { useTranslation } from 'react-i18next';
import { DISPATCH_RADIUS_KM } from '../../../../domain/delivery/dispatch';
import { CardHeading } from '../../../components/content/CardHeading';
import { Card } from '../../../components/layout/Card';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useDriverTracker } from '../../../hooks/useDriverTracker';
import { useObservable } from '../../../hooks/useObservable';
import { useDriverRoute } from '../../Trip/hooks/useDriverRoute';

/** Says how offers arrive. Renders nothing during a trip. */
export function NoOffersSection() {
  const { t } = useTranslation();
  const isOnline = useObservable(useDriverTracker().onlineVehicleId) !== null;
  const { stops } = useDriverRoute();

  if (stops.length > 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('delivery.offers')} />
      <Card>
        <CardHeading
          icon={isOnline ? 'hourglass-outline' : 'moon-outline'}
          tone={isOnline ? 'success' : 'neutral'}
          title={t(isOnline ? 'delivery.noOffersTitle' : 'delivery.offersPausedTitle')}
          subtitle={t(isOnline ? 'delivery.noOffersMessage' : 'delivery.offersPausedMessage', {
            radius: DISPATCH_RADIUS_KM,
          })}
        />
      </Card>
    </>
  );
}
