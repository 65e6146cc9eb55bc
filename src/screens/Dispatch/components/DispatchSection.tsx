import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { canDispatchOrder } from '../../../../domain/delivery/dispatch';
import type { Trip } from '../../../../domain/delivery/trip';
import type { Order } from '../../../../domain/orders/order';
import { AppText } from '../../../components/content/AppText';
import { IconCircle } from '../../../components/content/IconCircle';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import type { RunAction } from '../../../hooks/useAction';
import { useRecords } from '../../../hooks/useRecords';
import { useServerTime } from '../../../hooks/useServerTime';
import { sortDescending } from '../../../utils/sortDescending';
import { OfferCountdown } from '../../DriverHome/components/OfferCountdown';
import { AssignedTripCard } from './AssignedTripCard';

interface DispatchPromptProps {
  orderId: string;
  /** How the previous trip ended. */
  outcome: 'none' | 'declined' | 'expired' | 'released' | 'failed';
  failureReason?: string | null;
}

function DispatchPrompt({ orderId, outcome, failureReason }: DispatchPromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirst = outcome === 'none';

  return (
    <Card>
      <Row>
        <IconCircle icon="bicycle-outline" tone={isFirst ? 'brand' : 'warning'} />
        <Column flex={1}>
          <AppText variant="subheading" aria-live="polite">
            {t(`delivery.outcomes.${outcome}`)}
          </AppText>
          <AppText variant="caption" color="muted">
            {failureReason ?? t(isFirst ? 'delivery.dispatchHint' : 'delivery.offerAgainHint')}
          </AppText>
        </Column>
      </Row>
      <Button
        label={t(isFirst ? 'delivery.findDriver' : 'delivery.offerAgain')}
        onPress={() => navigation.navigate('Dispatch', { orderId })}
      />
    </Card>
  );
}

function OfferedTripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const remainingMs = trip.expiresAt - useServerTime();

  if (remainingMs <= 0) {
    return <DispatchPrompt orderId={trip.orderId} outcome="expired" />;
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
  const { data: trips } = useRecords('trips', { where: { orderId: order.id } });
  const [trip] = sortDescending(trips ?? [], candidate => candidate.offeredAt);

  switch (trip?.status) {
    case 'offered':
      return canDispatchOrder(order) && <OfferedTripCard trip={trip} />;
    case 'accepted':
    case 'en_route':
    case 'delivered':
      return <AssignedTripCard order={order} trip={trip} runAction={runAction} />;
    default:
      return (
        trips &&
        canDispatchOrder(order) && (
          <DispatchPrompt
            orderId={order.id}
            outcome={trip?.status ?? 'none'}
            failureReason={trip?.failureReason}
          />
        )
      );
  }
}
