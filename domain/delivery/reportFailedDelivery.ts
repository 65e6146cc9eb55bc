import { defineCommand } from '../commands/defineCommand';
import { noteSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import type { TripStop } from './trip';
import { assertTripDeliverable, loadDriverTrip, tripIdInputSchema } from './tripAccess';

export const failureReasonSchema = noteSchema.min(1);

const inputSchema = tripIdInputSchema.extend({ reason: failureReasonSchema });

/** Replaces the buyer's stop with a return to the retailer. The trip stays active until confirmReturn. */
export const reportFailedDelivery = defineCommand(inputSchema, async (input, context) => {
  const trip = await loadDriverTrip(input.tripId, context);
  assertTripDeliverable(trip);

  const stops = trip.stops
    .filter(stop => stop.kind === 'pickup')
    .flatMap((pickup): TripStop[] => [pickup, { ...pickup, kind: 'dropoff', done: false }]);
  return [updateRecord('trips', trip, { failureReason: input.reason, stops })];
});
