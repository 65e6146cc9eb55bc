import { isSoldOrderStatus } from '../../../domain/orders/orderStatus';
import { moveStockOfLines } from '../../../domain/stock/stockWrites';
import { defineEffect } from '../effects/defineEffect';

/** Puts the parts back when an accepted order is cancelled or rejected. */
export const returnOrderStock = defineEffect(
  'orders',
  async ({ before, after: order }, context) => {
    if (!before || !isSoldOrderStatus(before.status) || isSoldOrderStatus(order.status)) {
      return [];
    }
    return moveStockOfLines(context, order.retailerId, order.lines, {
      id: `${order.id}_returned`,
      reason: 'returned',
      orderId: order.id,
    });
  },
);
