import { CommandError } from '../../../domain/commands/CommandError';
import { assertTripDeliverable, loadDriverTrip } from '../../../domain/delivery/tripAccess';
import { deliverTrip } from '../../../domain/delivery/tripWrites';
import { callables } from '../../../domain/registry/callables';
import { defineCallable } from '../commands/defineCallable';
import { withGuessLimit } from '../garage/withGuessLimit';

export const confirmDeliveryCode = defineCallable(
  callables.confirmDeliveryCode,
  async (input, context) => {
    const trip = await loadDriverTrip(input.tripId, context);
    // A retry after a lost response.
    if (trip.status === 'delivered') {
      return null;
    }
    assertTripDeliverable(trip);

    const { code } = await context.getRecord('deliveryCodes', trip.id);
    await withGuessLimit(`${context.actor.id}_${trip.id}`, async () => {
      if (input.code !== code) {
        throw new CommandError('delivery_code_invalid');
      }
    });
    context.stageWrites([deliverTrip(trip, context.occurredAt, null)]);
    return null;
  },
);
