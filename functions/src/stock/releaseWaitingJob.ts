import { isOpenOrderStatus } from '../../../domain/orders/orderStatus';
import { updateRecord } from '../../../domain/records/recordWrites';
import { defineEffect } from '../effects/defineEffect';
import { isOrderArrival } from './receiveOrderStock';

/** Clears a job's waiting-for-parts flag when the last of its open orders arrives. */
export const releaseWaitingJob = defineEffect('orders', async (change, context) => {
  const { jobId } = change.after;
  if (!jobId || !isOrderArrival(change)) {
    return [];
  }

  const job = await context.findRecord('jobs', jobId);
  const orders = await context.findRecords('orders', { jobId });
  if (!job?.isWaitingForParts || orders.some(order => isOpenOrderStatus(order.status))) {
    return [];
  }
  return [updateRecord('jobs', job, { isWaitingForParts: false })];
});
