import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasChangedLines } from '../../../../domain/orders/order';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useBuyerOrders } from '../hooks/useBuyerOrders';
import { OrderCard } from './OrderCard';

const MAX_ORDER_COUNT = 3;

/** The buyer's returned carts, open orders, unpaid deliveries and other carts, in that order. */
export function ActiveOrdersSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const carts = useBuyerOrders('draft');
  const openOrders = useBuyerOrders('open');
  const unpaidOrders = useBuyerOrders('unpaid');
  // The views overlap, so the Map keeps each order once.
  const ordersById = new Map(
    [...carts.filter(hasChangedLines), ...openOrders, ...unpaidOrders, ...carts].map(order => [
      order.id,
      order,
    ]),
  );

  if (ordersById.size === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('orders.partsOrders')}
        action={{ label: t('orders.allOrders'), onPress: () => navigation.navigate('Purchases') }}
      />
      {[...ordersById.values()].slice(0, MAX_ORDER_COUNT).map(order => (
        <OrderCard key={order.id} order={order} />
      ))}
    </>
  );
}
