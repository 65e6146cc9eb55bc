import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { tripIdInputSchema } from './tripAccess';
import { closeTrip } from './tripWrites';

/** The driver or the retailer confirms that undelivered parts are back. Only they can read the trip. */
export const confirmReturn = defineCommand(tripIdInputSchema, async (input, context) => {
  const trip = await context.getRecord('trips', input.tripId);
  // Both may confirm the same return, one of them offline.
  if (trip.status === 'failed') {
    return [];
  }
  if (trip.failureReason === null) {
    throw new CommandError('trip_transition_invalid', { tripId: trip.id });
  }
  return [closeTrip(trip, 'failed')];
});
