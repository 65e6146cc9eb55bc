import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { assertTripDeliverable, loadDriverTrip, tripIdInputSchema } from './tripAccess';
import { deliverTrip } from './tripWrites';

const inputSchema = tripIdInputSchema.extend({ photoId: idSchema });

export const confirmDropoff = defineCommand(inputSchema, async (input, context) => {
  const trip = await loadDriverTrip(input.tripId, context);
  assertTripDeliverable(trip);
  return [deliverTrip(trip, context.occurredAt, input.photoId)];
});
