import type { Effect } from '../effects/defineEffect';
import { assignInvoiceNumber } from './assignInvoiceNumber';
import { notifyAssignedMechanic, notifyJobEvent } from './jobNotifications';
import { notifyPaymentStatus } from './notifyPaymentStatus';
import { refreshJobBusinessFields, refreshUnpaidJobFields } from './refreshJobBusinessFields';
import { registerJobCustomer } from './registerJobCustomer';
import { registerNewJob } from './registerNewJob';
import { rejectDuplicateReference } from './rejectDuplicateReference';
import { revokeStaffAccess } from './revokeStaffAccess';
import { settleInvoiceOnPayment, settleNewInvoice } from './settleInvoice';

export const garageEffects: Effect[] = [
  registerNewJob,
  registerJobCustomer,
  notifyJobEvent,
  notifyAssignedMechanic,
  refreshJobBusinessFields,
  revokeStaffAccess,
  assignInvoiceNumber,
  settleNewInvoice,
  refreshUnpaidJobFields,
  rejectDuplicateReference,
  settleInvoiceOnPayment,
  notifyPaymentStatus,
];
