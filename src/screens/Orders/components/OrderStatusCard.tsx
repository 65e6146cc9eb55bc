import { useTranslation } from 'react-i18next';
import type { Order } from '../../../../domain/orders/order';
import { ORDER_STEPS } from '../../../../domain/orders/orderStatus';
import { AppText } from '../../../components/content/AppText';
import { StepProgress } from '../../../components/content/StepProgress';
import { Timeline } from '../../../components/content/Timeline';
import { Banner } from '../../../components/feedback/Banner';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { PendingSyncLabel } from '../../Common/PendingSyncLabel';
import { useOrderViewer } from '../hooks/useOrderViewer';
import { OrderStatusPill } from './OrderStatusPill';

export function OrderStatusCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { viewer } = useOrderViewer(order);
  const steps = ORDER_STEPS[order.fulfilment];
  const stepNumber = steps.indexOf(order.status) + 1;
  const state =
    order.status === 'packed' && order.fulfilment === 'collection' ? 'collectable' : order.status;

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="heading" aria-live="polite">
          {t(`orders.headlines.${viewer}.${state}`)}
        </AppText>
        <Row gap="sm" justify="space-between" canWrap>
          <AppText variant="caption" color="muted">
            {joinDetails(
              t(`orders.fulfilments.${order.fulfilment}`),
              stepNumber > 0 && t('common.stepOfTotal', { step: stepNumber, total: steps.length }),
            )}
          </AppText>
          <OrderStatusPill order={order} />
        </Row>
        <PendingSyncLabel recordId={order.id} />
      </Column>
      {stepNumber > 0 && <StepProgress completedCount={stepNumber} stepCount={steps.length} />}
      {order.rejectionReason !== null && (
        <Banner tone="danger" icon="close-circle-outline" message={order.rejectionReason} />
      )}
      <Timeline
        events={order.timeline.map(event => ({
          title: t(`orders.statuses.${event.status}`),
          detail: joinDetails(event.actorName, formatDateTime(event.at)),
        }))}
      />
    </Card>
  );
}
