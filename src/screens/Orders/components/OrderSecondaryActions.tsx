import { useTranslation } from 'react-i18next';
import type { Order } from '../../../../domain/orders/order';
import { canTransitionOrder } from '../../../../domain/orders/orderStatus';
import { Button } from '../../../components/controls/Button';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { useOrderViewer } from '../hooks/useOrderViewer';
import { OrderRejectButton } from './OrderRejectButton';

export function OrderSecondaryActions({
  order,
  runAction,
}: {
  order: Order;
  runAction: RunAction;
}) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { viewer } = useOrderViewer(order);
  const requestConfirmation = useConfirmation();

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t('orders.cancelTitle'),
      message: t('orders.cancelMessage', { name: order.retailer.name }),
      confirmLabel: t('changes.cancelOrder'),
      cancelLabel: t('orders.keepOrder'),
    });
    if (isConfirmed) {
      await outbox.submitCommand('cancelOrder', { orderId: order.id });
    }
  }

  if (viewer === 'buyer') {
    return (
      canTransitionOrder(order.status, 'cancelled') && (
        <Button
          variant="link"
          label={t('changes.cancelOrder')}
          onPress={() => runAction(confirmCancellation)}
        />
      )
    );
  }
  // A new order has its Reject button in the action bar.
  if (
    order.status === 'sent' ||
    order.driverTripId ||
    !canTransitionOrder(order.status, 'rejected')
  ) {
    return null;
  }
  return <OrderRejectButton order={order} />;
}
