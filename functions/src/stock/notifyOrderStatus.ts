import { getOrderScopes } from '../../../domain/orders/orderAccess';
import { defineEffect } from '../effects/defineEffect';
import { createNotifications } from '../notifications/createNotifications';

export const notifyOrderStatus = defineEffect(
  'orders',
  async ({ before, after: order }, context) => {
    if (order.status === 'draft' || order.status === before?.status) {
      return [];
    }
    return createNotifications(context, getOrderScopes(order), {
      type: `order_${order.status}`,
      parameters: {
        buyerName: order.buyer.name,
        retailerName: order.retailer.name,
        total: order.total,
      },
      subjectCollection: 'orders',
      subjectId: order.id,
    });
  },
);
