import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import { defineCommand, type CommandContext } from '../commands/defineCommand';
import { LIMITS } from '../limits';
import { idSchema } from '../records/fieldSchemas';
import { deleteRecord, updateRecord } from '../records/recordWrites';
import { stockQtySchema } from '../stock/part';
import { orderLineSchema, orderSchema, type Order } from './order';
import { assertOrderBuyer, getBuyerScope, getCartKey, type BuyerIds } from './orderAccess';
import { buildBusinessParty, calculateOrderTotal } from './orderWrites';

const inputSchema = z.object({
  /** The id of the draft, used only when the buyer has none with this retailer. */
  newOrderId: idSchema,
  /** null when the actor buys as a customer. */
  garageId: idSchema.nullable(),
  retailerId: idSchema,
  /** retailer and lines come from public records, for the offline prediction. The server checks both. */
  retailer: orderSchema.shape.retailer,
  /** Each replaces the cart's line for its partId. qty 0 removes the line. */
  lines: z
    .array(orderLineSchema.extend({ qty: stockQtySchema }))
    .min(1)
    .max(LIMITS.lineCount),
  linkedJobId: idSchema.nullable().default(null),
});
type CartInput = z.infer<typeof inputSchema>;

/** Returns a draft that is not stored yet. Its version is 0, so its first update creates it. */
async function buildEmptyCart(
  { newOrderId, retailerId, retailer }: CartInput,
  buyerIds: BuyerIds,
  context: CommandContext,
): Promise<Order> {
  const { name, phone } = context.actor;
  const buyer = buyerIds.garageId
    ? buildBusinessParty(await context.getRecord('businesses', buyerIds.garageId))
    : { name, phone, landmark: null, position: null };

  return {
    ...buyerIds,
    id: newOrderId,
    version: 0,
    updatedAt: 0,
    isDeleted: false,
    readScopes: [getBuyerScope(buyerIds)],
    number: null,
    status: 'draft',
    retailerId,
    retailer,
    retailerMobileMoneyCode: null,
    buyer,
    cartKey: getCartKey(buyerIds, retailerId),
    lines: [],
    total: 0,
    paidAmount: 0,
    fulfilment: 'collection',
    note: '',
    jobId: null,
    driverTripId: null,
    driverId: null,
    rejectionReason: null,
    timeline: [],
    createdAt: context.occurredAt,
    acceptedOn: null,
  };
}

/** Changes the buyer's one draft order with a retailer. A draft without lines is deleted. */
export const updateCart = defineCommand(inputSchema, async (input, context) => {
  const buyerIds = {
    garageId: input.garageId,
    customerId: input.garageId ? null : context.actor.id,
  };
  assertOrderBuyer(context.actor, buyerIds);

  const [existingCart] = await context.findRecords('orders', {
    cartKey: getCartKey(buyerIds, input.retailerId),
  });
  const cart = existingCart ?? (await buildEmptyCart(input, buyerIds, context));
  const linesByPartId = new Map([...cart.lines, ...input.lines].map(line => [line.partId, line]));
  const lines = [...linesByPartId.values()].filter(line => line.qty > 0);

  if (lines.length > LIMITS.lineCount) {
    throw new CommandError('cart_full', { maximum: LIMITS.lineCount });
  }
  if (lines.length === 0) {
    return existingCart ? [deleteRecord('orders', existingCart)] : [];
  }
  return [
    updateRecord('orders', cart, {
      lines,
      total: calculateOrderTotal(lines),
      jobId: input.linkedJobId ?? cart.jobId,
    }),
  ];
});
