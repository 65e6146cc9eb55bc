import { defineCommand } from '../commands/defineCommand';
import { loadRetailerOrder, orderIdInputSchema } from './orderAccess';
import { transitionOrder } from './orderWrites';

export const packOrder = defineCommand(orderIdInputSchema, async (input, context) => {
  const order = await loadRetailerOrder(input.orderId, context);

  return [transitionOrder(context, order, 'packed')];
});
