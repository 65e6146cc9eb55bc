import { memo, useDeferredValue } from 'react';
import { getNextJobAction } from '../../../../domain/jobs/getNextJobAction';
import { canInvoiceJob } from '../../../../domain/jobs/jobStatus';
import type { RunAction } from '../../../hooks/useAction';
import { useJobViewer } from '../../../hooks/useJobViewer';
import { listJobDocuments } from '../../../services/jobs/documents/shareJobDocument';
import type { JobRecords } from '../../../services/jobs/loadJobRecords';
import { JobBillsSection } from '../../Billing/components/JobBillsSection';
import { JobScansSection } from '../../Obd/components/JobScansSection';
import { JobOrdersSection } from '../../Orders/components/JobOrdersSection';
import { PaymentsSection } from '../../Payments/components/PaymentsSection';
import { JobReviewSection } from '../../Reviews/components/JobReviewSection';
import { JobPartsSection } from '../../Stock/components/JobPartsSection';
import { JobPartiesCard } from './JobPartiesCard';
import { JobSecondaryActions } from './JobSecondaryActions';
import { JobShortcuts } from './JobShortcuts';
import { JobTicketSection } from './JobTicketSection';
import { JobUpdatesSection } from './JobUpdatesSection';
import { JobVehicleCard } from './JobVehicleCard';
import { ReworkLinks } from './ReworkLinks';
import { ShareDocumentButton } from './ShareDocumentButton';
import { WorkLinesSection } from './WorkLinesSection';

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

interface JobSectionsProps {
  details: JobRecords;
  runAction: RunAction;
}

const OrderedSections = memo(function OrderedSectionsContent({
  details,
  runAction,
}: JobSectionsProps) {
  const { job, payments } = details;
  const viewer = useJobViewer(job);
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
    <>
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
    </>
  );
});

/** Everything under a job's status. It renders a change after the status has, and yields to touches. */
export function JobSections({ details, runAction }: JobSectionsProps) {
  return <OrderedSections details={useDeferredValue(details)} runAction={runAction} />;
}
