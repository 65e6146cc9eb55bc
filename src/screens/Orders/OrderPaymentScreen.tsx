import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import type { RouteProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { PaymentForm } from '../Payments/components/PaymentForm';
import { useOrderDetails, type OrderDetails } from './hooks/useOrderDetails';
import { useOrderViewer } from './hooks/useOrderViewer';

function OrderPayment({ details: { order, payments } }: { details: OrderDetails }) {
  const { formatReference } = useFormatters();
  const { outbox } = useAccount();
  const { viewer, otherParty } = useOrderViewer(order);

  return (
    <PaymentForm
      subtitle={joinDetails(formatReference('ORD', order), otherParty.name)}
      payee={{ phone: order.retailer.phone, mobileMoneyCode: order.retailerMobileMoneyCode }}
      total={order.total}
      payments={payments}
      isSettled={order.paidAmount >= order.total}
      isPayee={viewer === 'retailer'}
      onSubmit={payment =>
        outbox.submitCommand('recordOrderPayment', { ...payment, orderId: order.id })
      }
    />
  );
}

export function OrderPaymentScreen({ route }: RouteProps<'OrderPayment'>) {
  const { t } = useTranslation();
  const query = useOrderDetails(route.params.orderId);

  return (
    <QueryScreen title={t('payments.pay')} query={query}>
      {details => <OrderPayment details={details} />}
    </QueryScreen>
  );
}
