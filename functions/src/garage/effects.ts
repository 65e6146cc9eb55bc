import type { Effect } from '../effects/defineEffect';
import { assignInvoiceNumber } from './assignInvoiceNumber';
import { notifyJobEvent } from './notifyJobEvent';
import { notifyPaymentStatus } from './notifyPaymentStatus';
import { registerNewJob } from './registerNewJob';
import { settleInvoiceOnPayment, settleNewInvoice } from './settleInvoice';

export const garageEffects: Effect[] = [
  registerNewJob,
  notifyJobEvent,
  assignInvoiceNumber,
  settleNewInvoice,
  settleInvoiceOnPayment,
  notifyPaymentStatus,
];
