import { defineCommand } from '../commands/defineCommand';
import { updateRecord } from '../records/recordWrites';
import { assertTripStatus, loadDriverTrip, tripIdInputSchema } from './tripAccess';

export const confirmPickup = defineCommand(tripIdInputSchema, async (input, context) => {
  const trip = await loadDriverTrip(input.tripId, context);
  assertTripStatus(trip, 'accepted');

  const stops = trip.stops.map(stop => ({ ...stop, done: stop.kind === 'pickup' }));
  return [updateRecord('trips', trip, { status: 'en_route', stops })];
});
