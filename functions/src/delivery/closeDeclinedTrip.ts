import { closeTrip } from '../../../domain/delivery/tripWrites';
import { defineEffect } from '../effects/defineEffect';

/** A trip is declined only when its last open offer is. */
export const closeDeclinedTrip = defineEffect('offers', async ({ after: offer }, context) => {
  if (offer.status !== 'declined') {
    return [];
  }
  const trip = await context.getRecord('trips', offer.tripId);
  const openOffers = await context.findRecords('offers', { tripId: trip.id, status: 'open' });
  return trip.status === 'offered' && openOffers.length === 0 ? [closeTrip(trip, 'declined')] : [];
});
