import { useTranslation } from 'react-i18next';
import { getNextJobAction } from '../../../domain/jobs/getNextJobAction';
import { canInvoiceJob } from '../../../domain/jobs/jobStatus';
import { QueryScreen } from '../../components/screen/QueryScreen';
import { Screen } from '../../components/screen/Screen';
import { useAction } from '../../hooks/useAction';
import { useJobDetails } from '../../hooks/useJobDetails';
import { useJobViewer } from '../../hooks/useJobViewer';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import type { RouteProps } from '../../navigation/routes';
import { useNotificationDismissal } from '../../navigation/useNotificationDismissal';
import { listJobDocuments } from '../../services/jobs/documents/shareJobDocument';
import type { JobRecords } from '../../services/jobs/loadJobRecords';
import { JobBillsSection } from '../Billing/components/JobBillsSection';
import { MessageButton } from '../Messages/components/MessageButton';
import { JobScansSection } from '../Obd/components/JobScansSection';
import { JobOrdersSection } from '../Orders/components/JobOrdersSection';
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
import { JobVehicleCard } from './components/JobVehicleCard';
import { ReworkLinks } from './components/ReworkLinks';
import { ShareDocumentButton } from './components/ShareDocumentButton';
import { WorkLinesSection } from './components/WorkLinesSection';

/** The bills move up for a draft, money due or an unanswered quote. A quote follows its inspection. */
function getBillingPosition({ quote, quoteDraft, invoice, invoiceDraft, payments }: JobRecords) {
  if (
    invoice ||
    invoiceDraft ||
    quoteDraft ||
    payments.some(payment => payment.status === 'pending')
  ) {
    return 'first';
  }
  return quote?.status === 'sent' ? 'afterVehicle' : 'last';
}

function JobDetail({ details }: { details: JobRecords }) {
  const { job, payments } = details;
  const refreshRecords = useSyncRefresh();
  const { runAction, errorMessage } = useAction();
  const viewer = useJobViewer(job);
  useNotificationDismissal([job, ...payments]);
  const nextAction = getNextJobAction(viewer, job, details);
  const billingPosition = getBillingPosition(details);
  const isWorkDone = canInvoiceJob(job.status);
  const ordersSection = viewer === 'owner' && <JobOrdersSection jobId={job.id} />;
  // Until there is a quote, the request's text and photos are what everyone needs.
  const isTicketFirst = job.status === 'requested';
  const ticketSection = <JobTicketSection job={job} runAction={runAction} />;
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
      onRefresh={refreshRecords}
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
      {!isWorkDone && ordersSection}
      {billingPosition === 'first' && billingSections}
      <JobVehicleCard job={job} />
      {billingPosition === 'afterVehicle' && billingSections}
      <JobPartiesCard job={job} runAction={runAction} />
      {isTicketFirst && ticketSection}
      <JobUpdatesSection job={job} />
      {isWorkDone && ordersSection}
      <JobScansSection job={job} />
      {billingPosition === 'last' && billingSections}
      <ShareDocumentButton
        placement="content"
        records={details}
        documents={listJobDocuments(details)}
      />
      {!isTicketFirst && ticketSection}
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
