import { ANONYMIZED_TEXT, anonymizeEvents } from '../../../domain/account/anonymization';
import { reportFailedDelivery } from '../../../domain/delivery/reportFailedDelivery';
import { isTripActive, isTripTracked, type TripDriver } from '../../../domain/delivery/trip';
import { closeTrip } from '../../../domain/delivery/tripWrites';
import type { Order } from '../../../domain/orders/order';
import { updateRecord, type RecordWrite } from '../../../domain/records/recordWrites';
import { deliveryCollections } from '../../../domain/registry/delivery';
import type { ServerContext } from '../commands/ServerContext';
import { anonymizeNotifications } from './anonymizeNotifications';
import { matchUser } from './deletionFilters';
import type { DeletionPolicies } from './DeletionStep';

const ANONYMOUS_DRIVER: TripDriver = { name: ANONYMIZED_TEXT, phone: '', plate: ANONYMIZED_TEXT };

/** Releases the order's trip before pick-up. Parts on their way to a deleted buyer go back to the shop. */
export async function closeOrderTrip(
  order: Order,
  deletedParty: 'buyer' | 'retailer',
  context: ServerContext,
): Promise<RecordWrite[]> {
  const trip = order.driverTripId ? await context.getRecord('trips', order.driverTripId) : null;
  if (trip?.status === 'accepted') {
    return [closeTrip(trip, 'released')];
  }
  if (!trip?.driverId || !isTripTracked(trip) || deletedParty === 'retailer') {
    return [];
  }
  const actor = { ...context.actor, id: trip.driverId };
  return reportFailedDelivery.execute(
    { tripId: trip.id, reason: ANONYMIZED_TEXT },
    { ...context, actor },
  );
}

export async function anonymizeTripStops(
  order: Order,
  deletedParty: 'buyer' | 'retailer',
  context: ServerContext,
): Promise<RecordWrite[]> {
  const trips = await context.findRecords('trips', { orderId: order.id });
  return trips.map(trip => {
    const stops = trip.stops.filter(stop => stop.label !== order[deletedParty].name);
    return updateRecord(
      'trips',
      trip,
      deletedParty === 'retailer' ? { stops, retailerName: ANONYMIZED_TEXT } : { stops },
    );
  });
}

export const DELIVERY_DELETION_POLICIES: DeletionPolicies<keyof typeof deliveryCollections> = {
  trips: [
    {
      getFilters: matchUser('driverId'),
      closesOpenWork: true,
      handleRecord: trip =>
        isTripActive(trip)
          ? [closeTrip(trip, trip.status === 'accepted' ? 'released' : 'failed')]
          : [],
    },
    {
      getFilters: matchUser('driverId'),
      async handleRecord(trip, context) {
        const order = await context.getRecord('orders', trip.orderId);
        return [
          updateRecord('trips', trip, { driver: ANONYMOUS_DRIVER, photoId: null }),
          updateRecord('orders', order, {
            timeline: anonymizeEvents(order.timeline, context.actor.id),
          }),
          ...(await anonymizeNotifications(context, order.id, 'driverName')),
        ];
      },
    },
  ],
  settlements: [
    {
      getFilters: matchUser('driverId'),
      handleRecord: async (settlement, context) => [
        updateRecord('settlements', settlement, { driverName: ANONYMIZED_TEXT, driverPhone: '' }),
        ...(await anonymizeNotifications(context, settlement.id, 'driverName')),
      ],
    },
  ],
  offers: [
    {
      getFilters: matchUser('driverId'),
      handleRecord: offer => [updateRecord('offers', offer, { plate: ANONYMIZED_TEXT })],
    },
  ],
  // Closing a trip deletes these two.
  tripPositions: [],
  deliveryCodes: [],
};
