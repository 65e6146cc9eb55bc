import type { Invoice } from '../billing/invoice';
import type { Quote } from '../billing/quote';
import { calculateBalance } from '../payments/calculateBalance';
import type { Payment } from '../payments/payment';
import type { Job } from './job';
import { canInvoiceJob, isOpenJobStatus } from './jobStatus';

export type JobViewer = 'customer' | 'owner' | 'mechanic';

export type JobAction =
  | 'inspectVehicle'
  | 'writeQuote'
  | 'reviseQuote'
  | 'answerQuote'
  | 'startWork'
  | 'markJobReady'
  | 'writeInvoice'
  | 'reviewPayment'
  | 'recordPayment'
  | 'completeJob';

export interface JobBilling {
  /** The quote that awaits an answer, or else the latest. */
  quote: Quote | null;
  invoice: Invoice | null;
  payments: Payment[];
}

function isAwaitingAnswer(job: Job, quote: Quote | null): boolean {
  return isOpenJobStatus(job.status) && quote?.status === 'sent';
}

function getCustomerAction(job: Job, { quote, invoice, payments }: JobBilling): JobAction | null {
  if (isAwaitingAnswer(job, quote)) {
    return 'answerQuote';
  }
  return invoice && calculateBalance(invoice.total, payments).payableAmount > 0
    ? 'recordPayment'
    : null;
}

function getWorkAction(job: Job): JobAction | null {
  if (job.status === 'approved') {
    return 'startWork';
  }
  return job.status === 'in_progress' ? 'markJobReady' : null;
}

/** Until the quote is approved, the inspection is the only work that a mechanic can do. */
function getMechanicAction(job: Job): JobAction | null {
  const isBeforeApproval = job.status === 'requested' || job.status === 'quoted';
  return isBeforeApproval && !job.inspectionSummary ? 'inspectVehicle' : getWorkAction(job);
}

function getOwnerAction(job: Job, { quote, invoice, payments }: JobBilling): JobAction | null {
  if (payments.some(payment => payment.status === 'pending')) {
    return 'reviewPayment';
  }
  if (job.status === 'requested') {
    return 'writeQuote';
  }
  if (!job.customerId && isAwaitingAnswer(job, quote)) {
    return 'answerQuote';
  }
  if (job.status === 'quoted') {
    return 'reviseQuote';
  }
  if (!canInvoiceJob(job.status)) {
    return getWorkAction(job);
  }
  if (!invoice) {
    return 'writeInvoice';
  }
  if (calculateBalance(invoice.total, payments).dueAmount > 0) {
    return 'recordPayment';
  }
  return job.status === 'ready' ? 'completeJob' : null;
}

/** Returns the viewer's primary action on the job, or null when it is the other party's turn. */
export function getNextJobAction(
  viewer: JobViewer,
  job: Job,
  billing: JobBilling,
): JobAction | null {
  switch (viewer) {
    case 'customer':
      return getCustomerAction(job, billing);
    case 'mechanic':
      return getMechanicAction(job);
    case 'owner':
      return getOwnerAction(job, billing);
  }
}
