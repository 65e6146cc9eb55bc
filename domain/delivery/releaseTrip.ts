import { defineCommand } from '../commands/defineCommand';
import { assertTripStatus, tripIdInputSchema } from './tripAccess';
import { closeTrip } from './tripWrites';

/** The retailer may release a trip too, so that a driver who never arrives cannot block the order. */
export const releaseTrip = defineCommand(tripIdInputSchema, async (input, context) => {
  const trip = await context.getRecord('trips', input.tripId);
  if (trip.status === 'released') {
    return [];
  }
  assertTripStatus(trip, 'accepted');
  return [closeTrip(trip, 'released')];
});
