import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { amountSchema, idSchema, nameSchema } from '../records/fieldSchemas';
import { findPartBySku } from './findPartBySku';
import { assertSkuUnused, partDetailsSchema, skuSchema, stockQtySchema } from './part';
import { buildEmptyPart, moveStock, setPartCost } from './stockWrites';

const inputSchema = partDetailsSchema.partial().extend({
  businessId: idSchema,
  sku: skuSchema,
  name: nameSchema,
  price: amountSchema,
  qty: stockQtySchema,
  cost: amountSchema.nullable().default(null),
});

export const createPart = defineCommand(inputSchema, async (input, context) => {
  const { businessId, qty, cost, ...fields } = input;
  const existingPart = await findPartBySku(context, businessId, input.sku);

  assertBusinessOwner(context.actor, businessId);
  assertSkuUnused(existingPart);

  const part = buildEmptyPart(businessId, fields, existingPart);
  return [
    ...moveStock(context, part, { id: context.commandId, delta: qty, reason: 'counted' }),
    ...(await setPartCost(context, part, cost)),
  ];
});
