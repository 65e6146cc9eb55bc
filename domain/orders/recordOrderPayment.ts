import { defineCommand } from '../commands/defineCommand';
import { createPayment, paymentInputSchema } from '../payments/createPayment';
import { idSchema } from '../records/fieldSchemas';
import { getOrderScopes } from './orderAccess';

const inputSchema = paymentInputSchema.extend({ orderId: idSchema });

/** Accepted in every order status, so money received is never rejected. */
export const recordOrderPayment = defineCommand(inputSchema, async (input, context) => {
  const order = await context.getRecord('orders', input.orderId);

  const subject = {
    businessId: order.retailerId,
    jobId: null,
    orderId: order.id,
    payerName: order.buyer.name,
    readScopes: getOrderScopes(order),
  };
  return [createPayment(context, subject, input)];
});
