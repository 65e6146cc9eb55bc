import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../../domain/billing/quote';
import { getLastEventTime, type Job } from '../../../../domain/jobs/job';
import { isApprovedOpenStatus, JOB_STEPS, type JobStatus } from '../../../../domain/jobs/jobStatus';
import { sumPayments } from '../../../../domain/payments/calculateBalance';
import { AppText } from '../../../components/content/AppText';
import { Banner } from '../../../components/feedback/Banner';
import { useFormatters } from '../../../hooks/useFormatters';
import type { JobDetails } from '../../../hooks/useJobDetails';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { PhotoStrip } from '../../Common/photos/PhotoStrip';
import { JobFlags } from './JobFlags';
import { JobStatusPill } from './JobStatusPill';
import { StatusProgressCard } from './StatusProgressCard';

function getHeadlineState(job: Job, quote: Quote | null) {
  if (job.status === 'quoted' && quote?.status === 'declined') {
    return 'declined';
  }
  return isApprovedOpenStatus(job.status) && quote?.status === 'sent' ? 'extra_quoted' : job.status;
}

/** In these statuses the next step is the owner's, which the card explains to a mechanic. */
function isOwnerStep(status: JobStatus) {
  return status === 'requested' || status === 'quoted' || status === 'ready';
}

export function JobStatusCard({ details: { job, quote, payments } }: { details: JobDetails }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const viewer = useJobViewer(job);
  const pendingAmount = sumPayments(payments, 'pending');
  const headlines = viewer === 'customer' ? 'customerHeadlines' : 'garageHeadlines';

  return (
    <StatusProgressCard
      recordId={job.id}
      headline={t(`jobs.${headlines}.${getHeadlineState(job, quote)}`)}
      caption={formatDateTime(getLastEventTime(job))}
      statusPill={<JobStatusPill status={job.status} />}
      stepNumber={JOB_STEPS.findIndex(step => step === job.status) + 1}
      stepCount={JOB_STEPS.length}
      events={job.timeline.map(event => ({ ...event, title: t(`jobs.events.${event.type}`) }))}
    >
      {viewer === 'mechanic' && isOwnerStep(job.status) && (
        <AppText color="muted">{t(`jobs.mechanicHints.${job.status}`)}</AppText>
      )}
      {job.status === 'requested' && job.photoIds.length > 0 && (
        <PhotoStrip photoIds={job.photoIds} />
      )}
      {pendingAmount > 0 && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t('payments.pendingAmount', { amount: pendingAmount })}
        />
      )}
      <JobFlags job={job} />
    </StatusProgressCard>
  );
}
