import { calculateBalance } from '../../../domain/payments/calculateBalance';
import { updateRecord } from '../../../domain/records/recordWrites';
import { defineEffect } from '../effects/defineEffect';

export const settleOrderOnPayment = defineEffect(
  'payments',
  async ({ after: { orderId } }, context) => {
    const order = orderId ? await context.findRecord('orders', orderId) : null;
    if (!order) {
      return [];
    }
    const { paidAmount } = calculateBalance(
      order.total,
      await context.findRecords('payments', { orderId }),
    );
    return paidAmount === order.paidAmount ? [] : [updateRecord('orders', order, { paidAmount })];
  },
);
