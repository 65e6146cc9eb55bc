import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../../domain/payments/payment';
import { Banner } from '../../../components/feedback/Banner';
import { PAYMENT_METHOD_ICONS } from '../../../constants/icons';

export function PendingOrderPayments({ payments }: { payments: Payment[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return payments.map(
    ({ id, orderId, method, amount, payerName }) =>
      orderId && (
        <Banner
          key={id}
          tone="warning"
          icon={PAYMENT_METHOD_ICONS[method]}
          message={t('orders.pendingPayment', { name: payerName, amount })}
          action={{
            label: t('orders.checkPayment'),
            onPress: () => navigation.navigate('Order', { orderId }),
          }}
        />
      ),
  );
}
