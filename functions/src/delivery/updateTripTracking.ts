import { randomInt } from 'node:crypto';
import { DELIVERY_CODE_LENGTH } from '../../../domain/delivery/deliveryCode';
import { isTripTracked } from '../../../domain/delivery/trip';
import { getBuyerScope, getOrderScopes } from '../../../domain/orders/orderAccess';
import { createRecord, deleteRecord } from '../../../domain/records/recordWrites';
import { defineEffect } from '../effects/defineEffect';

function generateDeliveryCode(): string {
  return String(randomInt(10 ** DELIVERY_CODE_LENGTH)).padStart(DELIVERY_CODE_LENGTH, '0');
}

/** The position record and the buyer's code exist only while the trip is tracked. */
export const updateTripTracking = defineEffect(
  'trips',
  async ({ before, after: trip }, context) => {
    const { id, driverId, driver } = trip;
    if (!before || !driverId || !driver || isTripTracked(before) === isTripTracked(trip)) {
      return [];
    }

    if (isTripTracked(trip)) {
      const order = await context.getRecord('orders', trip.orderId);
      return [
        createRecord('tripPositions', {
          id,
          readScopes: getOrderScopes(order),
          driverId,
          driver,
          position: null,
        }),
        createRecord('deliveryCodes', {
          id,
          readScopes: [getBuyerScope(order)],
          code: generateDeliveryCode(),
        }),
      ];
    }

    const deletions = await Promise.all(
      (['tripPositions', 'deliveryCodes'] as const).map(async collection => {
        const record = await context.findRecord(collection, id);
        return record ? [deleteRecord(collection, record)] : [];
      }),
    );
    return deletions.flat();
  },
);
