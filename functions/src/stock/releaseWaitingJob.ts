import { isOpenJobStatus } from '../../../domain/jobs/jobStatus';
import { isOpenOrderStatus } from '../../../domain/orders/orderStatus';
import { updateRecord } from '../../../domain/records/recordWrites';
import { defineEffect } from '../effects/defineEffect';
import { createMechanicNotifications } from '../garage/jobNotifications';
import { isOrderArrival } from './receiveOrderStock';

/** When the last of a job's open orders arrives, notifies its mechanic and clears isWaitingForParts. */
export const releaseWaitingJob = defineEffect('orders', async (change, context) => {
  const { jobId } = change.after;
  if (!jobId || !isOrderArrival(change)) {
    return [];
  }

  const job = await context.findRecord('jobs', jobId);
  const orders = await context.findRecords('orders', { jobId });
  if (
    !job ||
    !isOpenJobStatus(job.status) ||
    orders.some(order => isOpenOrderStatus(order.status))
  ) {
    return [];
  }
  return [
    ...(job.isWaitingForParts ? [updateRecord('jobs', job, { isWaitingForParts: false })] : []),
    ...createMechanicNotifications(context, job, 'job_parts_arrived'),
  ];
});
