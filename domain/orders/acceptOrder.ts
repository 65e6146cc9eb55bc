import { defineCommand } from '../commands/defineCommand';
import { moveStockOfLines } from '../stock/stockWrites';
import { getKigaliDate } from '../time/kigaliTime';
import { loadRetailerOrder, orderIdInputSchema } from './orderAccess';
import { transitionOrder } from './orderWrites';

export const acceptOrder = defineCommand(orderIdInputSchema, async (input, context) => {
  const order = await loadRetailerOrder(input.orderId, context);

  return [
    transitionOrder(context, order, 'accepted', { acceptedOn: getKigaliDate(context.occurredAt) }),
    ...(await moveStockOfLines(context, order.retailerId, order.lines, {
      id: `${order.id}_sold`,
      reason: 'sold',
      orderId: order.id,
    })),
  ];
});
