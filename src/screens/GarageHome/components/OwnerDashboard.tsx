import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Business } from '../../../../domain/business/business';
import { ShortcutRow } from '../../../components/controls/ShortcutRow';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { ActiveOrdersSection } from '../../Orders/components/ActiveOrdersSection';
import { LowStockBanner } from '../../Stock/components/LowStockBanner';
import { useGarageOverview } from '../hooks/useGarageOverview';
import { ActionableJobs } from './ActionableJobs';
import { GarageSummaryCard } from './GarageSummaryCard';
import { TodayShiftsSection } from './TodayShiftsSection';

function OwnerShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ShortcutRow
      shortcuts={[
        {
          icon: 'add-circle-outline',
          label: t('jobs.newJob'),
          onPress: () => navigation.navigate('NewJob'),
        },
        {
          icon: 'pulse-outline',
          label: t('obd.title'),
          onPress: () => navigation.navigate('ObdScan'),
        },
        {
          icon: 'calendar-outline',
          label: t('staff.title'),
          onPress: () => navigation.navigate('Staff'),
        },
        {
          icon: 'storefront-outline',
          label: t('business.buyParts'),
          onPress: () => navigation.navigate('Marketplace'),
        },
      ]}
    />
  );
}

function GarageLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={t('business.yourGarage')} />
      <ListCard>
        <ListRow
          icon="bar-chart-outline"
          title={t('reports.title')}
          subtitle={t('reports.linkHint')}
          onPress={() => navigation.navigate('Reports')}
        />
        <ListRow
          icon="people-outline"
          title={t('customers.title')}
          subtitle={t('customers.listHint')}
          onPress={() => navigation.navigate('CustomerList')}
        />
        <ListRow
          icon="bookmark-outline"
          title={t('billing.savedServices')}
          subtitle={t('billing.savedServicesHint')}
          onPress={() => navigation.navigate('SavedServiceList')}
        />
        <ListRow
          icon="business-outline"
          title={t('business.profile.garage')}
          subtitle={t('business.profileHint')}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
      </ListCard>
    </>
  );
}

export function OwnerDashboard({ business }: { business: Business }) {
  const query = useGarageOverview(business.id);
  return (
    <QueryBoundary query={query}>
      {overview => (
        <>
          <GarageSummaryCard overview={overview} />
          <OwnerShortcuts />
          <LowStockBanner businessId={business.id} />
          <ActionableJobs overview={overview} />
          <TodayShiftsSection businessId={business.id} />
          <ActiveOrdersSection />
          <GarageLinks />
        </>
      )}
    </QueryBoundary>
  );
}
