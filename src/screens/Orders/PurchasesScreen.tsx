import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/screen/Screen';
import type { RouteProps } from '../../navigation/routes';
import { OrderList, type OrderFilter } from './components/OrderList';
import { useBuyerIds } from './hooks/useBuyerOrders';

const FILTERS: OrderFilter[] = ['all', 'draft', 'open', 'unpaid'];

/** A buyer's carts and orders. */
export function PurchasesScreen({ navigation }: RouteProps<'Purchases'>) {
  const { t } = useTranslation();
  const buyerIds = useBuyerIds();
  const [filter, setFilter] = useState<OrderFilter>('all');
  const emptyState = (
    <EmptyState
      icon="cart"
      title={t('orders.emptyTitle')}
      message={t('orders.buyerEmptyMessage')}
      action={{ label: t('orders.keepBrowsing'), onPress: navigation.goBack }}
    />
  );

  return (
    <Screen title={t('orders.purchases')} isScrollable={false}>
      {buyerIds ? (
        <OrderList
          where={buyerIds}
          filters={FILTERS}
          filter={filter}
          onChangeFilter={setFilter}
          emptyState={emptyState}
        />
      ) : (
        emptyState
      )}
    </Screen>
  );
}
