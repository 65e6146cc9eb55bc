import { CommandError } from '../../../domain/commands/CommandError';
import { closeOpenOffers } from '../../../domain/delivery/offerWrites';
import { isTripActive } from '../../../domain/delivery/trip';
import { getTripOfferId } from '../../../domain/delivery/tripOffer';
import { updateRecord } from '../../../domain/records/recordWrites';
import { getUserScope } from '../../../domain/records/scopes';
import { callables } from '../../../domain/registry/callables';
import { defineCallable } from '../commands/defineCallable';

/** The first transaction to commit raises the trip's version, so every other offer stops matching it. */
export const acceptTrip = defineCallable(callables.acceptTrip, async ({ tripId }, context) => {
  const { id: driverId, name, phone, roles } = context.actor;
  if (!roles.includes('driver')) {
    throw new CommandError('role_required', { requiredRole: 'driver' });
  }
  const [trip, offer] = await Promise.all([
    context.getRecord('trips', tripId),
    context.findRecord('offers', getTripOfferId(tripId, driverId)),
  ]);

  // A retry by the winner, whose first response was lost.
  if (trip.driverId === driverId && isTripActive(trip)) {
    return null;
  }
  if (offer && trip.version !== offer.tripVersion && trip.driverId) {
    throw new CommandError('trip_taken');
  }
  if (offer?.status !== 'open' || trip.status !== 'offered' || trip.expiresAt <= Date.now()) {
    throw new CommandError('offer_expired');
  }

  context.stageWrites([
    updateRecord('trips', trip, {
      status: 'accepted',
      readScopes: [...trip.readScopes, getUserScope(driverId)],
      driverId,
      driver: { name, phone, plate: offer.plate },
    }),
    updateRecord('offers', offer, { status: 'accepted' }),
  ]);
  context.stageWrites(await closeOpenOffers(context, tripId, 'taken'));
  return null;
});
