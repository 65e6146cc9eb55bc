import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { JobStatus } from '../../../domain/jobs/jobStatus';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Card } from '../../components/layout/Card';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { useIdentity } from '../../hooks/useIdentity';
import { BusinessSetupPrompt } from '../Business/components/BusinessSetupPrompt';
import { HomeFrame } from '../Common/HomeFrame';
import { JobCard } from '../Jobs/components/JobCard';
import { ActiveOrdersSection } from '../Orders/components/ActiveOrdersSection';
import { LowStockBanner } from '../Stock/components/LowStockBanner';
import { GarageSummaryCard } from './components/GarageSummaryCard';
import { PendingPaymentCard } from './components/PendingPaymentCard';
import { useGarageOverview, type GarageOverview } from './hooks/useGarageOverview';

const MAX_JOB_COUNT = 5;

/** Statuses in which the next step is the garage's. */
const ACTIONABLE_STATUSES: JobStatus[] = ['requested', 'approved', 'ready'];

function ActionableJobs({ overview: { openJobs, pendingPayments } }: { overview: GarageOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobs = openJobs
    .filter(
      job =>
        ACTIONABLE_STATUSES.includes(job.status) &&
        !pendingPayments.some(pending => pending.job.id === job.id),
    )
    .slice(0, MAX_JOB_COUNT);

  return (
    <>
      <SectionTitle
        title={t('jobs.needsYou')}
        action={{
          label: t('jobs.allJobs'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Jobs', params: { filter: 'open' } }),
        }}
      />
      {pendingPayments.map(({ payment, job }) => (
        <PendingPaymentCard key={payment.id} payment={payment} job={job} />
      ))}
      {jobs.map(job => (
        <JobCard key={job.id} job={job} partyName={job.customerName} />
      ))}
      {jobs.length + pendingPayments.length === 0 && (
        <ListCard>
          <ListRow
            icon="checkmark-done"
            tone="success"
            title={t('jobs.nothingWaiting')}
            subtitle={t('jobs.emptyMessage')}
          />
        </ListCard>
      )}
    </>
  );
}

function GarageDashboard({ businessId }: { businessId: string }) {
  const query = useGarageOverview(businessId);
  return (
    <QueryBoundary query={query}>
      {overview => (
        <>
          <GarageSummaryCard overview={overview} />
          <LowStockBanner businessId={businessId} />
          <ActionableJobs overview={overview} />
          <ActiveOrdersSection />
        </>
      )}
    </QueryBoundary>
  );
}

export function GarageHomeScreen() {
  const { business } = useIdentity();
  return (
    <HomeFrame>
      {business ? (
        <GarageDashboard businessId={business.id} />
      ) : (
        <Card>
          <BusinessSetupPrompt />
        </Card>
      )}
    </HomeFrame>
  );
}
