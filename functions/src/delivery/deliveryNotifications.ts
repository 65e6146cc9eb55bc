import { getTripOfferId } from '../../../domain/delivery/tripOffer';
import { getOrderScopes } from '../../../domain/orders/orderAccess';
import { getUserScope } from '../../../domain/records/scopes';
import { defineEffect, type RecordChange } from '../effects/defineEffect';
import { createNotifications } from '../notifications/createNotifications';

function getTripEventType({ before, after }: RecordChange<'trips'>): string | null {
  if (after.failureReason !== null && before?.failureReason === null) {
    return 'trip_failed';
  }
  const isNotifiedStatus = after.status === 'accepted' || after.status === 'released';
  return isNotifiedStatus && after.status !== before?.status ? `trip_${after.status}` : null;
}

export const notifyTripEvent = defineEffect('trips', async (change, context) => {
  const { orderId, driver } = change.after;
  const type = getTripEventType(change);
  if (!type || !driver) {
    return [];
  }
  const order = await context.getRecord('orders', orderId);
  return createNotifications(context, getOrderScopes(order), {
    type,
    parameters: { driverName: driver.name },
    subjectCollection: 'orders',
    subjectId: orderId,
  });
});

/** createNotifications skips the actor, so a driver who releases their own trip receives nothing. */
export const notifyRemovedDriver = defineEffect(
  'trips',
  async ({ before, after: trip }, context) => {
    if (trip.status !== 'released' || before?.status === 'released' || !trip.driverId) {
      return [];
    }
    return createNotifications(context, [getUserScope(trip.driverId)], {
      type: 'trip_withdrawn',
      parameters: {},
      subjectCollection: 'offers',
      subjectId: getTripOfferId(trip.id, trip.driverId),
    });
  },
);

export const notifyOffer = defineEffect('offers', async ({ before, after: offer }, context) => {
  if (before) {
    return [];
  }
  return createNotifications(context, offer.readScopes, {
    type: 'offer_received',
    parameters: { fee: offer.fee },
    subjectCollection: 'offers',
    subjectId: offer.id,
  });
});

export const notifySettlement = defineEffect('settlements', async ({ before, after }, context) => {
  const { id, status, amount, driverName, retailerName, readScopes } = after;
  if (status === before?.status) {
    return [];
  }
  return createNotifications(context, readScopes, {
    type: `settlement_${status}`,
    parameters: status === 'paid' ? { amount, businessName: retailerName } : { amount, driverName },
    subjectCollection: 'settlements',
    subjectId: id,
  });
});
