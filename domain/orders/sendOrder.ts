import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import { defineCommand, type CommandContext } from '../commands/defineCommand';
import {
  amountSchema,
  idSchema,
  nameSchema,
  noteSchema,
  positionSchema,
} from '../records/fieldSchemas';
import { orderSchema, type Order, type OrderParty } from './order';
import { assertOrderBuyer, getOrderScopes, orderIdInputSchema } from './orderAccess';
import { buildBusinessParty, transitionOrder } from './orderWrites';

const inputSchema = orderIdInputSchema.extend({
  /** The total that the buyer saw. Another phone may have changed the cart since. */
  expectedTotal: amountSchema,
  fulfilment: orderSchema.shape.fulfilment,
  /** A customer's delivery address. A garage receives at its own. */
  address: z.object({ landmark: nameSchema, position: positionSchema }).nullable().default(null),
  note: noteSchema.default(''),
  linkedJobId: idSchema.nullable().default(null),
});

async function loadBuyerParty(
  order: Order,
  input: z.infer<typeof inputSchema>,
  context: CommandContext,
): Promise<OrderParty> {
  if (order.garageId) {
    return buildBusinessParty(await context.getRecord('businesses', order.garageId));
  }
  const { name, phone } = context.actor;
  if (input.fulfilment === 'collection') {
    return { name, phone, landmark: null, position: null };
  }
  if (!input.address) {
    throw new CommandError('delivery_address_required');
  }
  return { name, phone, ...input.address };
}

/** The server then compares the lines with the listings, and returns the draft if they differ. */
export const sendOrder = defineCommand(inputSchema, async (input, context) => {
  const order = await context.findRecord('orders', input.orderId);
  if (!order || order.total !== input.expectedTotal) {
    throw new CommandError('cart_changed');
  }
  const job = input.linkedJobId ? await context.getRecord('jobs', input.linkedJobId) : null;
  const lines = order.lines.filter(line => !line.isUnavailable);

  assertOrderBuyer(context.actor, order);
  if (job && job.businessId !== order.garageId) {
    throw new CommandError('invalid_input', { field: 'linkedJobId' });
  }
  if (lines.length === 0) {
    throw new CommandError('cart_empty');
  }

  return [
    transitionOrder(context, order, 'sent', {
      readScopes: getOrderScopes(order),
      cartKey: null,
      buyer: await loadBuyerParty(order, input, context),
      lines: lines.map(line => ({ ...line, previousUnitPrice: null })),
      fulfilment: input.fulfilment,
      note: input.note,
      jobId: input.linkedJobId,
    }),
  ];
});
