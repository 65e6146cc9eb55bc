import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../../domain/jobs/job';
import type { JobStatus } from '../../../../domain/jobs/jobStatus';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { GarageOverview } from '../../../services/jobs/loadGarageOverview';
import { HomePromptCard } from '../../Business/components/HomePromptCard';
import { JobCard } from '../../Jobs/components/JobCard';
import { ANY_MECHANIC } from '../../Jobs/filterJobs';
import { PendingPaymentCard } from './PendingPaymentCard';

const MAX_JOB_COUNT = 5;

/** Statuses in which the next step is the garage's. */
const ACTIONABLE_STATUSES: JobStatus[] = ['requested', 'approved', 'ready'];

/** Nobody but the garage can move a walk-in's quote on, and a late job needs attention in any status. */
function isActionableJob(job: Job, currentTime: number): boolean {
  const isWalkInQuote = job.status === 'quoted' && !job.customerId;
  const isLate = job.promisedAt !== null && job.promisedAt < currentTime;
  return ACTIONABLE_STATUSES.includes(job.status) || isWalkInQuote || isLate;
}

export function ActionableJobs({
  overview: { openJobs, pendingPayments },
}: {
  overview: GarageOverview;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const jobs = openJobs
    .filter(
      job =>
        isActionableJob(job, currentTime) &&
        !pendingPayments.some(pending => pending.job.id === job.id),
    )
    .slice(0, MAX_JOB_COUNT);

  if (openJobs.length + pendingPayments.length === 0) {
    return (
      <HomePromptCard
        icon="construct"
        title={t('jobs.noOpenJobs')}
        message={t('jobs.createHint')}
        action={{
          label: t('changes.createWalkInJob'),
          onPress: () => navigation.navigate('NewJob'),
        }}
      />
    );
  }
  return (
    <>
      <SectionTitle
        title={t('jobs.needsYou')}
        action={{
          label: t('jobs.allJobs'),
          onPress: () =>
            navigation.navigate('Tabs', {
              screen: 'Jobs',
              params: { filter: 'open', mechanicFilter: ANY_MECHANIC },
            }),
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
