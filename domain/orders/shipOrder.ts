import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { assertNoDriverTrip, loadRetailerOrder, orderIdInputSchema } from './orderAccess';
import { transitionOrder } from './orderWrites';

/** The retailer sends a packed order out with its own courier. */
export const shipOrder = defineCommand(orderIdInputSchema, async (input, context) => {
  const order = await loadRetailerOrder(input.orderId, context);

  assertNoDriverTrip(order);
  if (order.fulfilment !== 'delivery') {
    throw new CommandError('order_transition_invalid', { fulfilment: order.fulfilment });
  }

  return [transitionOrder(context, order, 'out_for_delivery')];
});
