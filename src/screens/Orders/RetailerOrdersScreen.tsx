import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getLastOrderEventTime } from '../../../domain/orders/order';
import { OPEN_ORDER_STATUSES } from '../../../domain/orders/orderStatus';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Screen } from '../../components/screen/Screen';
import { useIdentity } from '../../hooks/useIdentity';
import { useLocalQuery } from '../../hooks/useRecords';
import type { TabParams } from '../../navigation/routes';
import type { TabRoute } from '../../navigation/tabs';
import { sortDescending } from '../../utils/sortDescending';
import { BusinessSetupPrompt } from '../Business/components/BusinessSetupPrompt';
import { OrderList, type OrderFilter } from './components/OrderList';

const FILTERS: OrderFilter[] = ['open', ...OPEN_ORDER_STATUSES, 'unpaid', 'all'];

function RetailerOrders({ retailerId }: { retailerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParams, 'Orders'>>();
  const filter = useRoute<TabRoute<'Orders'>>().params?.filter ?? 'open';
  const query = useLocalQuery(['retailerOrders', retailerId], ['orders'], async database => {
    const orders = await database.queryRecords('orders', { where: { retailerId } });
    // An account that also buys from its own shop holds that cart locally.
    return sortDescending(
      orders.filter(order => order.status !== 'draft'),
      getLastOrderEventTime,
    );
  });

  return (
    <QueryBoundary query={query}>
      {orders =>
        orders.length > 0 ? (
          <OrderList
            orders={orders}
            filters={FILTERS}
            filter={filter}
            onChangeFilter={value => navigation.setParams({ filter: value })}
          />
        ) : (
          <EmptyState
            icon="receipt"
            title={t('orders.emptyTitle')}
            message={t('orders.retailerEmptyMessage')}
            action={{ label: t('orders.openStock'), onPress: () => navigation.navigate('Stock') }}
          />
        )
      }
    </QueryBoundary>
  );
}

export function RetailerOrdersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business } = useIdentity();

  return (
    <Screen
      title={t('common.tabs.Orders')}
      isScrollable={!business}
      actions={
        business && (
          <IconButton
            icon="wallet-outline"
            accessibilityLabel={t('earnings.settlements')}
            onPress={() => navigation.navigate('Settlements')}
          />
        )
      }
    >
      {business ? <RetailerOrders retailerId={business.id} /> : <BusinessSetupPrompt />}
    </Screen>
  );
}
