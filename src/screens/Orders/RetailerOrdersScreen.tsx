import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OPEN_ORDER_STATUSES } from '../../../domain/orders/orderStatus';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { useIdentity } from '../../hooks/useIdentity';
import type { TabParams } from '../../navigation/routes';
import type { TabRoute } from '../../navigation/tabs';
import { BusinessSetupPrompt } from '../Business/components/BusinessSetupPrompt';
import { OrderList, type OrderFilter } from './components/OrderList';

const FILTERS: OrderFilter[] = ['open', ...OPEN_ORDER_STATUSES, 'unpaid', 'all'];

function RetailerOrders({ retailerId }: { retailerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParams, 'Orders'>>();
  const filter = useRoute<TabRoute<'Orders'>>().params?.filter ?? 'open';

  return (
    <OrderList
      where={{ retailerId }}
      filters={FILTERS}
      filter={filter}
      onChangeFilter={value => navigation.setParams({ filter: value })}
      emptyState={
        <EmptyState
          icon="receipt"
          title={t('orders.emptyTitle')}
          message={t('orders.retailerEmptyMessage')}
          action={{ label: t('orders.openStock'), onPress: () => navigation.navigate('Stock') }}
        />
      }
    />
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
