import { setOrderStatus, transitionOrder } from '../../../domain/orders/orderWrites';
import { updateRecord } from '../../../domain/records/recordWrites';
import { defineEffect } from '../effects/defineEffect';

/** A driver cannot read the order, so the trip's status moves it here. */
export const updateTripOrder = defineEffect('trips', async ({ before, after: trip }, context) => {
  if (trip.status === before?.status || !trip.driverId) {
    return [];
  }
  const order = await context.getRecord('orders', trip.orderId);
  const unassignedFields = { driverTripId: null, driverId: null };

  switch (trip.status) {
    case 'accepted':
      return [updateRecord('orders', order, { driverTripId: trip.id, driverId: trip.driverId })];
    case 'en_route':
      return [transitionOrder(context, order, 'out_for_delivery')];
    case 'delivered':
      return [transitionOrder(context, order, 'delivered')];
    case 'released':
      return [updateRecord('orders', order, unassignedFields)];
    case 'failed':
      return [setOrderStatus(context, order, 'packed', unassignedFields)];
    default:
      return [];
  }
});
