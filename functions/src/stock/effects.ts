import type { Effect } from '../effects/defineEffect';
import { notifyLowStock } from './notifyLowStock';
import { notifyOrderStatus } from './notifyOrderStatus';
import { publishListing } from './publishListing';
import { receiveOrderStock } from './receiveOrderStock';
import { releaseWaitingJob } from './releaseWaitingJob';
import { returnOrderStock } from './returnOrderStock';
import { settleOrderOnPayment } from './settleOrderOnPayment';
import { trackJobOrders } from './trackJobOrders';
import { verifySentOrder } from './verifySentOrder';

export const stockEffects: Effect[] = [
  publishListing,
  notifyLowStock,
  // Before notifyOrderStatus, because it can return a sent order to draft.
  verifySentOrder,
  returnOrderStock,
  receiveOrderStock,
  releaseWaitingJob,
  trackJobOrders,
  notifyOrderStatus,
  settleOrderOnPayment,
];
