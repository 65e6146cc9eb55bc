import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { LIMITS } from '../limits';
import { amountSchema, idSchema, nameSchema } from '../records/fieldSchemas';
import { updateRecord, type RecordWrite } from '../records/recordWrites';
import { calculateCountDelta, stockCountSchema } from './countStock';
import { findPartBySku } from './findPartBySku';
import { normalizeSku, partDetailsSchema, skuSchema } from './part';
import { buildEmptyPart, moveStock, setPartCost } from './stockWrites';

const importRowSchema = z.object({
  ...partDetailsSchema.omit({ photoId: true, isListed: true }).partial().shape,
  ...stockCountSchema.shape,
  sku: skuSchema,
  name: nameSchema,
  price: amountSchema,
  cost: amountSchema.optional(),
});
export type PartImportRow = z.infer<typeof importRowSchema>;

const inputSchema = z.object({
  businessId: idSchema,
  /** Applies to new parts only. */
  isListed: z.boolean().default(false),
  rows: z
    .array(importRowSchema)
    .min(1)
    .max(LIMITS.importBatchSize)
    .refine(rows => new Set(rows.map(row => normalizeSku(row.sku))).size === rows.length),
});

/** Creates or updates parts by SKU. A field that a row omits keeps its value. */
export const importParts = defineCommand(
  inputSchema,
  async ({ businessId, isListed, rows }, context) => {
    assertBusinessOwner(context.actor, businessId);

    async function importRow(row: PartImportRow, index: number): Promise<RecordWrite[]> {
      const { sku, countedQty, expectedQty, cost, ...details } = row;
      const existingPart = await findPartBySku(context, businessId, sku);
      const part = existingPart ?? buildEmptyPart(businessId, { sku, ...details });
      const isNew = !existingPart || existingPart.isArchived;
      const changes = isNew ? { ...details, isListed, isArchived: false } : details;
      const delta = await calculateCountDelta(context, part, { countedQty, expectedQty });
      const movement = { id: `${context.commandId}_${index}`, delta, reason: 'counted' } as const;

      return [
        ...(delta === 0
          ? [updateRecord('parts', part, changes)]
          : moveStock(context, part, movement, changes)),
        ...(cost === undefined ? [] : await setPartCost(context, part, cost)),
      ];
    }

    return (await Promise.all(rows.map(importRow))).flat();
  },
);
