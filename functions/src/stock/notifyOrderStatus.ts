import { getOrderScopes } from '../../../domain/orders/orderAccess';
import { getOwnerScope } from '../../../domain/records/scopes';
import { defineEffect } from '../effects/defineEffect';
import { createNotifications } from '../notifications/createNotifications';

/** Each notification names the recipient's other party. */
export const notifyOrderStatus = defineEffect(
  'orders',
  async ({ before, after: order }, context) => {
    const { status, buyer, retailer, total } = order;
    if (status === 'draft' || status === before?.status) {
      return [];
    }
    return getOrderScopes(order).flatMap(scope =>
      createNotifications(context, [scope], {
        type: `order_${status}`,
        parameters:
          scope === getOwnerScope(order.retailerId)
            ? { buyerName: buyer.name, total }
            : { retailerName: retailer.name, total },
        subjectCollection: 'orders',
        subjectId: order.id,
      }),
    );
  },
);
