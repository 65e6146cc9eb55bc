import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../../domain/orders/order';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { OrderRejectionSheet } from './OrderRejectionSheet';

export function OrderAnswerButtons({ order, runAction }: { order: Order; runAction: RunAction }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const showToast = useToast();
  const [isRejecting, setIsRejecting] = useState(false);

  async function submitAcceptance() {
    await outbox.submitCommand('acceptOrder', { orderId: order.id });
    showToast(t('orders.acceptedToast'));
  }

  return (
    <>
      <ButtonPair
        secondary={{ label: t('orders.reject'), onPress: () => setIsRejecting(true) }}
        primary={{ label: t('changes.acceptOrder'), onPress: () => runAction(submitAcceptance) }}
      />
      {isRejecting && <OrderRejectionSheet order={order} onClose={() => setIsRejecting(false)} />}
    </>
  );
}
