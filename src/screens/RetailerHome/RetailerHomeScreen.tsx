import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LabelledAction } from '../../components/controls/Button';
import { ShortcutRow } from '../../components/controls/ShortcutRow';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { BusinessHomeFrame } from '../Business/components/BusinessHomeFrame';
import { HomePromptCard } from '../Business/components/HomePromptCard';
import { SettlementsSection } from '../Settlements/components/SettlementsSection';
import { LowStockSection } from './components/LowStockSection';
import { NewOrdersSection } from './components/NewOrdersSection';
import { PendingOrderPayments } from './components/PendingOrderPayments';
import { RetailerSummaryCard } from './components/RetailerSummaryCard';
import { useRetailerOverview } from './hooks/useRetailerOverview';

function RetailerDashboard({ businessId }: { businessId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRetailerOverview(businessId);

  const addPartAction = {
    label: t('changes.createPart'),
    onPress: () => navigation.navigate('PartForm', { businessId }),
  };
  const shortcuts: Required<LabelledAction>[] = [
    {
      icon: 'cash-outline',
      label: t('orders.shortcuts.sell'),
      onPress: () => navigation.navigate('CounterSale', { businessId }),
    },
    { icon: 'add-circle-outline', ...addPartAction },
    {
      icon: 'bar-chart-outline',
      label: t('orders.report.title'),
      onPress: () => navigation.navigate('SalesReport', { businessId }),
    },
    {
      icon: 'storefront-outline',
      label: t('orders.shortcuts.profile'),
      onPress: () => navigation.navigate('BusinessProfile'),
    },
  ];
  return (
    <QueryBoundary query={query}>
      {overview => (
        <>
          <RetailerSummaryCard businessId={businessId} overview={overview} />
          <ShortcutRow shortcuts={shortcuts} />
          <PendingOrderPayments payments={overview.pendingPayments} />
          {overview.openOrders.length === 0 && overview.soldThisWeekAmount === 0 ? (
            <HomePromptCard
              icon="cube"
              title={t('orders.noNewOrders')}
              message={t('orders.retailerEmptyMessage')}
              action={addPartAction}
            />
          ) : (
            <NewOrdersSection openOrders={overview.openOrders} />
          )}
          <SettlementsSection title={t('earnings.driversToPay')} view="requested" />
          <LowStockSection businessId={businessId} />
        </>
      )}
    </QueryBoundary>
  );
}

export function RetailerHomeScreen() {
  return (
    <BusinessHomeFrame>
      {business => <RetailerDashboard businessId={business.id} />}
    </BusinessHomeFrame>
  );
}
