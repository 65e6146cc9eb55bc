import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../domain/delivery/trip';
import type { Order } from '../../../../domain/orders/order';
import { AmountRow } from '../../../components/content/AmountRow';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { PhotoStrip } from '../../Common/photos/PhotoStrip';
import { DriverPositionMap } from '../../Tracking/components/DriverPositionMap';
import { TripDriverRow } from '../../Tracking/components/TripDriverRow';
import { ReleaseTripButton } from '../../Trip/components/ReleaseTripButton';

interface AssignedTripCardProps {
  order: Order;
  trip: Trip;
  runAction: RunAction;
}

export function AssignedTripCard({ order, trip, runAction }: AssignedTripCardProps) {
  const { id: tripId, status, driver, photoId, failureReason } = trip;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { outbox } = useAccount();

  return (
    <Card>
      {status === 'accepted' && (
        <AppText variant="subheading" aria-live="polite">
          {t('delivery.takenByDriver')}
        </AppText>
      )}
      {driver && <TripDriverRow driver={driver} />}
      <DriverPositionMap order={order} tripId={tripId} />
      {failureReason === null ? (
        <AmountRow label={t('delivery.fee')} value={formatMoney(trip.fee)} />
      ) : (
        <>
          <Banner
            tone="warning"
            icon="return-down-back-outline"
            title={t('delivery.returning')}
            message={failureReason}
          />
          <Button
            label={t('delivery.confirmations.return')}
            onPress={() => runAction(() => outbox.submitCommand('confirmReturn', { tripId }))}
          />
        </>
      )}
      {status === 'delivered' && (
        <AmountRow
          label={t('delivery.proofTitle')}
          value={t(`delivery.proofs.${photoId ? 'photo' : 'code'}`)}
        />
      )}
      {photoId !== null && <PhotoStrip photoIds={[photoId]} />}
      {status === 'accepted' && (
        <ReleaseTripButton tripId={tripId} viewer="retailer" runAction={runAction} />
      )}
    </Card>
  );
}
