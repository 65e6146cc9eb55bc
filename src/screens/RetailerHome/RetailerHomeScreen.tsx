import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { LabelledAction } from '../../components/controls/Button';
import { ShortcutRow } from '../../components/controls/ShortcutRow';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Card } from '../../components/layout/Card';
import { useIdentity } from '../../hooks/useIdentity';
import { BusinessSetupPrompt } from '../Business/components/BusinessSetupPrompt';
import { HomeFrame } from '../Common/HomeFrame';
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

  const shortcuts: Required<LabelledAction>[] = [
    {
      icon: 'cash-outline',
      label: t('orders.shortcuts.sell'),
      onPress: () => navigation.navigate('CounterSale', { businessId }),
    },
    {
      icon: 'add-circle-outline',
      label: t('changes.createPart'),
      onPress: () => navigation.navigate('PartForm', { businessId }),
    },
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
          <RetailerSummaryCard overview={overview} />
          <ShortcutRow shortcuts={shortcuts} />
          <PendingOrderPayments payments={overview.pendingPayments} />
          <NewOrdersSection openOrders={overview.openOrders} />
          <SettlementsSection title={t('earnings.driversToPay')} view="requested" />
          <LowStockSection businessId={businessId} />
        </>
      )}
    </QueryBoundary>
  );
}

export function RetailerHomeScreen() {
  const { business } = useIdentity();

  return (
    <HomeFrame>
      {business ? (
        <RetailerDashboard businessId={business.id} />
      ) : (
        <Card>
          <BusinessSetupPrompt />
        </Card>
      )}
    </HomeFrame>
  );
}
