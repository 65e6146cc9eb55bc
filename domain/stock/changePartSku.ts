import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { findPartBySku } from './findPartBySku';
import { assertSkuUnused, getPartId, skuSchema } from './part';
import { buildEmptyPart } from './stockWrites';

const inputSchema = z.object({ partId: idSchema, sku: skuSchema });

/**
 * The part keeps its id, which jobs, orders and movements hold. It swaps SKUs with an archived part,
 * created if necessary, so the previous SKU is free for a new part.
 */
export const changePartSku = defineCommand(inputSchema, async ({ partId, sku }, context) => {
  const part = await context.getRecord('parts', partId);
  const { businessId, name, price, sku: previousSku } = part;
  const existingPart = await findPartBySku(context, businessId, sku);

  assertBusinessOwner(context.actor, businessId);
  if (existingPart?.id === partId) {
    return [updateRecord('parts', part, { sku })];
  }
  assertSkuUnused(existingPart);

  const archivedPart = existingPart ?? buildEmptyPart(businessId, { sku, name, price });
  const writesById = new Map([
    [partId, updateRecord('parts', part, { sku })],
    [archivedPart.id, updateRecord('parts', archivedPart, { sku: previousSku, isArchived: true })],
  ]);

  for (const { record: target } of [...writesById.values()]) {
    const id = getPartId(businessId, target.sku);
    const write =
      writesById.get(id) ?? updateRecord('parts', await context.getRecord('parts', id), {});
    const skuRedirectId = id === target.id ? null : target.id;
    writesById.set(id, { ...write, record: { ...write.record, skuRedirectId } });
  }
  return [...writesById.values()];
});
