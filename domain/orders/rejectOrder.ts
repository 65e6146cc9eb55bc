import { defineCommand } from '../commands/defineCommand';
import { noteSchema } from '../records/fieldSchemas';
import { assertNoDriverTrip, loadRetailerOrder, orderIdInputSchema } from './orderAccess';
import { transitionOrder } from './orderWrites';

export const rejectionReasonSchema = noteSchema.min(1);

const inputSchema = orderIdInputSchema.extend({ reason: rejectionReasonSchema });

export const rejectOrder = defineCommand(inputSchema, async (input, context) => {
  const order = await loadRetailerOrder(input.orderId, context);

  assertNoDriverTrip(order);

  return [transitionOrder(context, order, 'rejected', { rejectionReason: input.reason })];
});
