import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canDispatchOrder } from '../../../../domain/delivery/dispatch';
import type { OrderAction } from '../../../../domain/orders/getNextOrderAction';
import type { Payment } from '../../../../domain/payments/payment';
import { Button, type LabelledAction } from '../../../components/controls/Button';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { DispatchButton } from '../../Dispatch/components/DispatchButton';
import { PaymentReviewSheet } from '../../Payments/components/PaymentReviewSheet';
import type { OrderDetails } from '../hooks/useOrderDetails';
import { useOrderPaymentAction } from '../hooks/useOrderPaymentAction';
import { useOrderViewer } from '../hooks/useOrderViewer';
import { OrderRejectButton } from './OrderRejectButton';

interface OrderActionBarProps {
  action: OrderAction;
  details: OrderDetails;
  runAction: RunAction;
}

/** The viewer's one next action on an order. */
export function OrderActionBar({
  action,
  details: { order, payments, balance },
  runAction,
}: OrderActionBarProps) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { viewer } = useOrderViewer(order);
  const paymentAction = useOrderPaymentAction(order, balance);
  const [reviewedPayment, setReviewedPayment] = useState<Payment>();

  function getButtonProps(): LabelledAction {
    switch (action) {
      case 'recordPayment':
        return paymentAction;
      case 'reviewPayment':
        return {
          label: t('payments.review'),
          onPress: () => setReviewedPayment(payments.find(payment => payment.status === 'pending')),
        };
      default:
        return {
          label: t(action === 'completeOrder' ? `orders.handover.${viewer}` : `changes.${action}`),
          onPress: () => runAction(() => outbox.submitCommand(action, { orderId: order.id })),
        };
    }
  }

  // One Button serves every action, so the second tap of a double tap cannot take the next step.
  return (
    <>
      {viewer === 'retailer' && canDispatchOrder(order) && (
        <DispatchButton orderId={order.id} isPrimary={action === 'shipOrder'} />
      )}
      <Row>
        {action === 'acceptOrder' && <OrderRejectButton order={order} />}
        <Column flex={1}>
          <Button variant={action === 'shipOrder' ? 'link' : 'primary'} {...getButtonProps()} />
        </Column>
      </Row>
      {reviewedPayment && (
        <PaymentReviewSheet
          payment={reviewedPayment}
          onClose={() => setReviewedPayment(undefined)}
        />
      )}
    </>
  );
}
