import { useTranslation } from 'react-i18next';
import { getNextJobAction } from '../../../domain/jobs/getNextJobAction';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useJobDetails, type JobDetails } from '../../hooks/useJobDetails';
import { useJobViewer } from '../../hooks/useJobViewer';
import type { RouteProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { InvoiceSection } from '../Billing/components/InvoiceSection';
import { QuoteSection } from '../Billing/components/QuoteSection';
import { PaymentsSection } from '../Payments/components/PaymentsSection';
import { JobReviewSection } from '../Reviews/components/JobReviewSection';
import { JobPartsSection } from '../Stock/components/JobPartsSection';
import { JobActionBar } from './components/JobActionBar';
import { JobConflictBanner } from './components/JobConflictBanner';
import { JobPartiesCard } from './components/JobPartiesCard';
import { JobRequestSection } from './components/JobRequestSection';
import { JobSecondaryActions } from './components/JobSecondaryActions';
import { JobStatusCard } from './components/JobStatusCard';
import { WorkLinesSection } from './components/WorkLinesSection';

function JobDetail({ details }: { details: JobDetails }) {
  const { job, quote, invoice, payments } = details;
  const { formatReference } = useFormatters();
  const { runAction, errorMessage } = useAction();
  const viewer = useJobViewer(job);
  const nextAction = getNextJobAction(viewer, job, details);

  return (
    <Screen
      title={job.description}
      subtitle={joinDetails(
        viewer === 'customer' ? job.businessName : job.customerName,
        formatReference('JOB', job),
      )}
      errorMessage={errorMessage}
      footer={
        nextAction && <JobActionBar action={nextAction} details={details} runAction={runAction} />
      }
    >
      <JobConflictBanner details={details} runAction={runAction} />
      <JobStatusCard details={details} />
      {viewer === 'customer' ? <JobReviewSection job={job} /> : <JobPartsSection job={job} />}
      <JobPartiesCard job={job} />
      {invoice && <InvoiceSection invoice={invoice} payments={payments} />}
      {quote && !invoice && <QuoteSection quote={quote} />}
      {viewer === 'mechanic' && <WorkLinesSection lines={job.workLines} />}
      <PaymentsSection payments={payments} isPayee={viewer === 'owner'} />
      <JobRequestSection job={job} />
      {quote && invoice && quote.total !== invoice.total && <QuoteSection quote={quote} />}
      <JobSecondaryActions job={job} nextAction={nextAction} runAction={runAction} />
    </Screen>
  );
}

export function JobDetailScreen({ route }: RouteProps<'JobDetail'>) {
  const { t } = useTranslation();
  const query = useJobDetails(route.params.jobId);
  return (
    <QueryScreen title={t('jobs.job')} query={query}>
      {details => <JobDetail details={details} />}
    </QueryScreen>
  );
}
