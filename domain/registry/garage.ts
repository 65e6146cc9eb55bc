import { approveQuote } from '../billing/approveQuote';
import { declineQuote } from '../billing/declineQuote';
import { invoicesCollection } from '../billing/invoice';
import { quotesCollection } from '../billing/quote';
import { sendInvoice } from '../billing/sendInvoice';
import { sendQuote } from '../billing/sendQuote';
import { cancelJob } from '../jobs/cancelJob';
import { completeJob } from '../jobs/completeJob';
import { jobsCollection } from '../jobs/job';
import { markJobReady } from '../jobs/markJobReady';
import { reopenJob } from '../jobs/reopenJob';
import { startWork } from '../jobs/startWork';
import { confirmPayment } from '../payments/confirmPayment';
import { failPayment } from '../payments/failPayment';
import { paymentsCollection } from '../payments/payment';
import { recordJobPayment } from '../payments/recordJobPayment';

export const garageCollections = {
  jobs: jobsCollection,
  quotes: quotesCollection,
  invoices: invoicesCollection,
  payments: paymentsCollection,
};

export const garageCommands = {
  sendQuote,
  approveQuote,
  declineQuote,
  startWork,
  markJobReady,
  completeJob,
  cancelJob,
  reopenJob,
  sendInvoice,
  recordJobPayment,
  confirmPayment,
  failPayment,
};

export const garageCallables = {};

export type GarageErrorCode =
  | 'job_cancelled'
  | 'job_transition_invalid'
  | 'job_already_started'
  | 'job_not_ready'
  | 'job_not_reopenable'
  | 'customer_approval_required'
  | 'lines_empty'
  | 'total_too_large'
  | 'discount_too_large'
  | 'quote_revision_mismatch'
  | 'quote_already_answered'
  | 'invoice_exists'
  | 'payment_reference_required'
  | 'payment_not_pending';
