import { useTranslation } from 'react-i18next';
import { getNextJobAction, type JobAction } from '../../../domain/jobs/getNextJobAction';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/useAction';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useJobViewer } from '../../hooks/useJobViewer';
import type { RouteProps } from '../../navigation/routes';
import { listJobDocuments } from '../../services/jobs/documents/shareJobDocument';
import type { JobRecords } from '../../services/jobs/loadJobRecords';
import { JobBillsSection } from '../Billing/components/JobBillsSection';
import { MessageButton } from '../Messages/components/MessageButton';
import { JobScansSection } from '../Obd/components/JobScansSection';
import { PaymentsSection } from '../Payments/components/PaymentsSection';
import { JobReviewSection } from '../Reviews/components/JobReviewSection';
import { JobPartsSection } from '../Stock/components/JobPartsSection';
import { JobActionBar } from './components/JobActionBar';
import { JobConflictBanner } from './components/JobConflictBanner';
import { JobPartiesCard } from './components/JobPartiesCard';
import { JobSecondaryActions } from './components/JobSecondaryActions';
import { JobShortcuts } from './components/JobShortcuts';
import { JobStatusCard } from './components/JobStatusCard';
import { JobTicketSection } from './components/JobTicketSection';
import { JobUpdatesSection } from './components/JobUpdatesSection';
import { ReworkLinks } from './components/ReworkLinks';
import { ShareDocumentButton } from './components/ShareDocumentButton';
import { WorkLinesSection } from './components/WorkLinesSection';

/** Actions that are decided from the bill, which therefore moves to the top. */
const BILLING_ACTIONS: JobAction[] = ['answerQuote', 'reviewPayment', 'recordPayment'];

function JobDetail({ details }: { details: JobRecords }) {
  const { job, payments } = details;
  const { runAction, errorMessage } = useAction();
  const viewer = useJobViewer(job);
  const nextAction = getNextJobAction(viewer, job, details);
  const isBillingFirst = nextAction !== null && BILLING_ACTIONS.includes(nextAction);
  const billingSections = (
    <>
      <JobBillsSection records={details} runAction={runAction} />
      <PaymentsSection payments={payments} isPayee={viewer === 'owner'} />
    </>
  );

  return (
    <Screen
      title={job.description}
      subtitle={viewer === 'customer' ? job.businessName : job.customerName}
      actions={<MessageButton subject={{ jobId: job.id }} />}
      errorMessage={errorMessage}
      footer={
        nextAction && <JobActionBar action={nextAction} details={details} runAction={runAction} />
      }
    >
      <JobConflictBanner details={details} runAction={runAction} />
      <JobStatusCard details={details} />
      <JobShortcuts details={details} />
      <ReworkLinks job={job} />
      {viewer === 'mechanic' && <WorkLinesSection lines={job.workLines} />}
      {viewer === 'customer' ? <JobReviewSection job={job} /> : <JobPartsSection job={job} />}
      {isBillingFirst && billingSections}
      <JobPartiesCard job={job} runAction={runAction} />
      <JobUpdatesSection job={job} />
      <JobScansSection job={job} />
      {!isBillingFirst && billingSections}
      <ShareDocumentButton
        placement="content"
        records={details}
        documents={listJobDocuments(details)}
      />
      <JobTicketSection job={job} runAction={runAction} />
      <JobSecondaryActions details={details} nextAction={nextAction} runAction={runAction} />
    </Screen>
  );
}

export function JobDetailScreen({ route }: RouteProps<'JobDetail'>) {
  const { t } = useTranslation();
  const query = useJobDetails(route.params.jobId);
  return (
    <QueryScreen title={t('jobs.job')} query={query}>
      {details => <JobDetail key={details.job.id} details={details} />}
    </QueryScreen>
  );
}
