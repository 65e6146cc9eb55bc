import { useTranslation } from 'react-i18next';
import { canPayOrder, getNextOrderAction } from '../../../domain/orders/getNextOrderAction';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import type { RouteProps } from '../../navigation/routes';
import { useNotificationDismissal } from '../../navigation/useNotificationDismissal';
import { DispatchSection } from '../Dispatch/components/DispatchSection';
import { MessageButton } from '../Messages/components/MessageButton';
import { PaymentsSection } from '../Payments/components/PaymentsSection';
import { BuyerTrackingCard } from '../Tracking/components/BuyerTrackingCard';
import { CartEditor } from './components/CartEditor';
import { OrderActionBar } from './components/OrderActionBar';
import { OrderConflictBanner } from './components/OrderConflictBanner';
import { OrderLinesSection } from './components/OrderLinesSection';
import { OrderPartyCard } from './components/OrderPartyCard';
import { OrderSecondaryActions } from './components/OrderSecondaryActions';
import { OrderStatusCard } from './components/OrderStatusCard';
import { useOrderDetails, type OrderDetails } from './hooks/useOrderDetails';
import { useOrderPaymentAction } from './hooks/useOrderPaymentAction';
import { useOrderViewer } from './hooks/useOrderViewer';

function SentOrder({ details }: { details: OrderDetails }) {
  const { order, payments, balance } = details;
  const { t } = useTranslation();
  const { formatReference } = useFormatters();
  const refreshRecords = useSyncRefresh();
  const { runAction, errorMessage } = useAction();
  const { viewer, otherParty } = useOrderViewer(order);
  const paymentAction = useOrderPaymentAction(order, balance);
  useNotificationDismissal([order, ...payments]);
  const nextAction = getNextOrderAction(viewer, order, balance);
  const isVoid = order.status === 'cancelled' || order.status === 'rejected';
  const refundAmount = isVoid ? balance.paidAmount : balance.overpaidAmount;

  return (
    <Screen
      title={otherParty.name}
      subtitle={formatReference('ORD', order)}
      actions={<MessageButton subject={{ orderId: order.id }} />}
      errorMessage={errorMessage}
      onRefresh={refreshRecords}
      footer={
        nextAction && <OrderActionBar action={nextAction} details={details} runAction={runAction} />
      }
    >
      <OrderConflictBanner orderId={order.id} />
      {refundAmount > 0 && (
        <Banner
          tone="warning"
          icon="cash-outline"
          message={t('orders.refundDue', { amount: refundAmount, name: order.buyer.name })}
        />
      )}
      {viewer === 'retailer' && <DispatchSection order={order} runAction={runAction} />}
      {viewer === 'buyer' && order.driverTripId !== null && (
        <BuyerTrackingCard order={order} tripId={order.driverTripId} />
      )}
      <OrderStatusCard order={order} />
      <OrderLinesSection details={details} />
      {nextAction !== 'recordPayment' && canPayOrder(order, balance) && (
        <Button variant="secondary" {...paymentAction} />
      )}
      <OrderPartyCard order={order} />
      <PaymentsSection payments={payments} isPayee={viewer === 'retailer'} />
      <OrderSecondaryActions order={order} runAction={runAction} />
    </Screen>
  );
}

/** Shows a draft as a cart, so an order that the server returns becomes editable again. */
export function OrderScreen({ route }: RouteProps<'Order'>) {
  const { t } = useTranslation();
  const query = useOrderDetails(route.params.orderId);

  return (
    <QueryScreen title={t('orders.order')} query={query}>
      {details =>
        details.order.status === 'draft' ? (
          <CartEditor key={details.order.id} cart={details.order} />
        ) : (
          <SentOrder key={details.order.id} details={details} />
        )
      }
    </QueryScreen>
  );
}
