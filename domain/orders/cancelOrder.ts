import { defineCommand } from '../commands/defineCommand';
import { assertOrderBuyer, orderIdInputSchema } from './orderAccess';
import { transitionOrder } from './orderWrites';

export const cancelOrder = defineCommand(orderIdInputSchema, async (input, context) => {
  const order = await context.getRecord('orders', input.orderId);

  assertOrderBuyer(context.actor, order);

  return [transitionOrder(context, order, 'cancelled')];
});
