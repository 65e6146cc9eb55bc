import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Business } from '../../../../domain/business/business';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { ActiveOrdersSection } from '../../Orders/components/ActiveOrdersSection';
import { LowStockBanner } from '../../Stock/components/LowStockBanner';
import { useGarageOverview } from '../hooks/useGarageOverview';
import { ActionableJobs } from './ActionableJobs';
import { GarageShortcuts } from './GarageShortcuts';
import { GarageSummaryCard } from './GarageSummaryCard';
import { TodayShiftsSection } from './TodayShiftsSection';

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
          <GarageShortcuts />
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
