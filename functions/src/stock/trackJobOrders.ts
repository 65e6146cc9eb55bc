import { isOpenOrderStatus } from '../../../domain/orders/orderStatus';
import { updateRecord } from '../../../domain/records/recordWrites';
import { defineEffect } from '../effects/defineEffect';

/** Copies to the job whether it has an open order, because its mechanic cannot read orders. */
export const trackJobOrders = defineEffect('orders', async ({ before, after: order }, context) => {
  const { jobId } = order;
  if (!jobId || before?.status === order.status) {
    return [];
  }

  const [job, orders] = await Promise.all([
    context.findRecord('jobs', jobId),
    context.findRecords('orders', { jobId }),
  ]);
  const hasOpenOrder = orders.some(({ status }) => isOpenOrderStatus(status));
  return job && job.hasOpenOrder !== hasOpenOrder
    ? [updateRecord('jobs', job, { hasOpenOrder })]
    : [];
});
