import { useTranslation } from 'react-i18next';
import { canDispatchOrder } from '../../../../domain/delivery/dispatch';
import type { Trip } from '../../../../domain/delivery/trip';
import type { Order } from '../../../../domain/orders/order';
import { AppText } from '../../../components/content/AppText';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import type { RunAction } from '../../../hooks/useAction';
import { useServerTime } from '../../../hooks/useServerTime';
import { OfferCountdown } from '../../DriverHome/components/OfferCountdown';
import { useLatestTrip } from '../hooks/useLatestTrip';
import { AssignedTripCard } from './AssignedTripCard';

interface TripOutcomeBannerProps {
  outcome: 'declined' | 'expired' | 'released' | 'failed';
  failureReason?: string | null;
}

function TripOutcomeBanner({ outcome, failureReason }: TripOutcomeBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="bicycle-outline"
      title={t(`delivery.outcomes.${outcome}`)}
      message={failureReason ?? t('delivery.offerAgainHint')}
    />
  );
}

function OfferedTripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const remainingMs = trip.expiresAt - useServerTime();

  if (remainingMs <= 0) {
    return <TripOutcomeBanner outcome="expired" />;
  }
  return (
    <Card isHighlighted>
      <Row>
        <Column flex={1}>
          <AppText variant="subheading">{t('delivery.waitingForDriver')}</AppText>
          <AppText variant="caption" color="muted">
            {t('delivery.offeredTo', { count: trip.offerCount, amount: trip.fee })}
          </AppText>
        </Column>
        <OfferCountdown remainingMs={remainingMs} />
      </Row>
    </Card>
  );
}

/** The retailer's view of the order's latest trip. */
export function DispatchSection({ order, runAction }: { order: Order; runAction: RunAction }) {
  const trip = useLatestTrip(order.id);

  if (!trip) {
    return null;
  }
  switch (trip.status) {
    case 'offered':
      return canDispatchOrder(order) && <OfferedTripCard trip={trip} />;
    case 'accepted':
    case 'en_route':
    case 'delivered':
      return <AssignedTripCard order={order} trip={trip} runAction={runAction} />;
    default:
      return (
        canDispatchOrder(order) && (
          <TripOutcomeBanner outcome={trip.status} failureReason={trip.failureReason} />
        )
      );
  }
}
