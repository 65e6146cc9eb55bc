import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderAction } from '../../../../domain/orders/getNextOrderAction';
import type { Payment } from '../../../../domain/payments/payment';
import { Button, type LabelledAction } from '../../../components/controls/Button';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { PaymentReviewSheet } from '../../Payments/components/PaymentReviewSheet';
import type { OrderDetails } from '../hooks/useOrderDetails';
import { useOrderPaymentAction } from '../hooks/useOrderPaymentAction';
import { useOrderViewer } from '../hooks/useOrderViewer';
import { OrderAnswerButtons } from './OrderAnswerButtons';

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

  function getButtonProps(singleAction: Exclude<OrderAction, 'answerOrder'>): LabelledAction {
    switch (singleAction) {
      case 'recordPayment':
        return paymentAction;
      case 'reviewPayment':
        return {
          label: t('payments.review'),
          onPress: () => setReviewedPayment(payments.find(payment => payment.status === 'pending')),
        };
      default:
        return {
          label: t(
            singleAction === 'completeOrder'
              ? `orders.handover.${viewer}`
              : `changes.${singleAction}`,
          ),
          onPress: () => runAction(() => outbox.submitCommand(singleAction, { orderId: order.id })),
        };
    }
  }

  if (action === 'answerOrder') {
    return <OrderAnswerButtons order={order} runAction={runAction} />;
  }
  // One Button serves every action, so the second tap of a double tap cannot take the next step.
  return (
    <>
      <Button {...getButtonProps(action)} />
      {reviewedPayment && (
        <PaymentReviewSheet
          payment={reviewedPayment}
          onClose={() => setReviewedPayment(undefined)}
        />
      )}
    </>
  );
}
