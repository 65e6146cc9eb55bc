import { useTranslation } from 'react-i18next';
import { getLastOrderEventTime, type Order } from '../../../../domain/orders/order';
import { ORDER_STEPS } from '../../../../domain/orders/orderStatus';
import { Banner } from '../../../components/feedback/Banner';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { StatusProgressCard } from '../../Jobs/components/StatusProgressCard';
import { useOrderViewer } from '../hooks/useOrderViewer';
import { OrderStatusPill } from './OrderStatusPill';

export function OrderStatusCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { viewer } = useOrderViewer(order);
  const steps = ORDER_STEPS[order.fulfilment];
  const state =
    order.status === 'packed' && order.fulfilment === 'collection' ? 'collectable' : order.status;

  return (
    <StatusProgressCard
      recordId={order.id}
      headline={t(`orders.headlines.${viewer}.${state}`)}
      caption={joinDetails(
        t(`orders.fulfilments.${order.fulfilment}`),
        formatDateTime(getLastOrderEventTime(order)),
      )}
      statusPill={<OrderStatusPill order={order} />}
      stepNumber={steps.indexOf(order.status) + 1}
      stepCount={steps.length}
      events={order.timeline.map(event => ({
        ...event,
        title: t(`orders.statuses.${event.status}`),
      }))}
    >
      {order.rejectionReason !== null && (
        <Banner tone="danger" icon="close-circle-outline" message={order.rejectionReason} />
      )}
    </StatusProgressCard>
  );
}
