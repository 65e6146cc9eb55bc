import { canDispatchOrder } from '../../../domain/delivery/dispatch';
import { expireOfferedTrip } from '../../../domain/delivery/offerWrites';
import { defineEffect } from '../effects/defineEffect';

/** No driver can accept an order that was rejected or sent by other means in the meantime. */
export const withdrawOrderOffers = defineEffect(
  'orders',
  async ({ before, after: order }, context) => {
    const hasLeftPacked = before?.status === 'packed' && order.status !== 'packed';
    return hasLeftPacked && canDispatchOrder(before)
      ? expireOfferedTrip(context, { orderId: order.id })
      : [];
  },
);
