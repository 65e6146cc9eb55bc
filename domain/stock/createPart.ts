import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { amountSchema, idSchema, nameSchema } from '../records/fieldSchemas';
import { getPartId, partDetailsSchema, skuSchema, stockQtySchema } from './part';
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
  const existingPart = await context.findRecord('parts', getPartId(businessId, input.sku));

  assertBusinessOwner(context.actor, businessId);
  if (existingPart && !existingPart.isArchived) {
    throw new CommandError('sku_in_use', { sku: existingPart.sku, partName: existingPart.name });
  }

  // An archived part has qty 0, so the new part continues its history.
  const part = { ...buildEmptyPart(businessId, fields), version: existingPart?.version ?? 0 };
  return [
    ...moveStock(context, part, { id: context.commandId, delta: qty, reason: 'counted' }),
    ...(await setPartCost(context, part, cost)),
  ];
});
