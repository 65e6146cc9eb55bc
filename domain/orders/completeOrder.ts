import { defineCommand } from '../commands/defineCommand';
import { assertNoDriverTrip, orderIdInputSchema } from './orderAccess';
import { transitionOrder } from './orderWrites';

/** Either party confirms the handover. Only they can read the order. */
export const completeOrder = defineCommand(orderIdInputSchema, async (input, context) => {
  const order = await context.getRecord('orders', input.orderId);

  // Both parties may confirm the same handover, one of them offline.
  if (order.status === 'delivered') {
    return [];
  }
  assertNoDriverTrip(order);

  return [transitionOrder(context, order, 'delivered')];
});
