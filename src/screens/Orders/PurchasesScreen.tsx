import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Screen } from '../../components/screen/Screen';
import type { RouteProps } from '../../navigation/routes';
import { OrderList, type OrderFilter } from './components/OrderList';
import { useBuyerOrdersQuery } from './hooks/useBuyerOrders';

const FILTERS: OrderFilter[] = ['all', 'draft', 'open', 'unpaid'];

/** A buyer's carts and orders. */
export function PurchasesScreen({ navigation }: RouteProps<'Purchases'>) {
  const { t } = useTranslation();
  const query = useBuyerOrdersQuery();
  const [filter, setFilter] = useState<OrderFilter>('all');

  return (
    <Screen title={t('orders.purchases')} isScrollable={false}>
      <QueryBoundary query={query}>
        {orders =>
          orders.length > 0 ? (
            <OrderList
              orders={orders}
              filters={FILTERS}
              filter={filter}
              onChangeFilter={setFilter}
            />
          ) : (
            <EmptyState
              icon="cart"
              title={t('orders.emptyTitle')}
              message={t('orders.buyerEmptyMessage')}
              action={{ label: t('orders.keepBrowsing'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
