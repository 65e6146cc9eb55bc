import { getNextJobAction, type JobBilling, type JobViewer } from './getNextJobAction';
import type { Job } from './job';
import { isApprovedOpenStatus, isOpenJobStatus } from './jobStatus';

export type JobShortcut =
  | 'postUpdate'
  | 'reviseQuote'
  | 'quoteExtraWork'
  | 'takeDeposit'
  | 'reissueInvoice'
  | 'editDetails'
  | 'createRework';

/** Returns what the viewer can do on the job besides the next action. */
export function getJobShortcuts(viewer: JobViewer, job: Job, billing: JobBilling): JobShortcut[] {
  const { quote, invoice } = billing;
  const isEditable = viewer !== 'customer' && isOpenJobStatus(job.status);
  const isOwner = viewer === 'owner';
  const isBeforeInvoice = isOwner && isEditable && !invoice;
  const isAwaitingAnswer = quote?.status === 'sent';

  const availability: Record<JobShortcut, boolean> = {
    postUpdate: isEditable,
    reviseQuote:
      isBeforeInvoice &&
      isAwaitingAnswer &&
      getNextJobAction(viewer, job, billing) !== 'reviseQuote',
    quoteExtraWork: isBeforeInvoice && !isAwaitingAnswer && isApprovedOpenStatus(job.status),
    takeDeposit: isBeforeInvoice,
    reissueInvoice: isOwner && invoice !== null,
    editDetails: isEditable,
    createRework: isOwner && job.status === 'completed',
  };
  return (Object.keys(availability) as JobShortcut[]).filter(shortcut => availability[shortcut]);
}
