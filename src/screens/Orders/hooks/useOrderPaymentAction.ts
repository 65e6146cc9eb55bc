import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Order } from '../../../../domain/orders/order';
import type { Balance } from '../../../../domain/payments/calculateBalance';
import type { LabelledAction } from '../../../components/controls/Button';
import { useOrderViewer } from './useOrderViewer';

export function useOrderPaymentAction(order: Order, balance: Balance): LabelledAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { viewer } = useOrderViewer(order);

  return {
    label:
      viewer === 'buyer'
        ? t('payments.payAmount', { amount: balance.payableAmount })
        : t('payments.takePayment'),
    onPress: () => navigation.navigate('OrderPayment', { orderId: order.id }),
  };
}
