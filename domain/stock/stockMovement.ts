import { z } from 'zod';
import { defineCollection } from '../records/defineCollection';
import { idSchema, timestampSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';

const stockMovementSchema = syncedRecordSchema.extend({
  businessId: idSchema,
  partId: idSchema,
  /** A part's qty equals the sum of its movements' deltas. */
  delta: z.number().int(),
  reason: z.enum(['received', 'used', 'sold', 'counted', 'returned']),
  jobId: idSchema.nullable(),
  orderId: idSchema.nullable(),
  actorId: idSchema,
  actorName: z.string(),
  at: timestampSchema,
});
export type StockMovement = z.infer<typeof stockMovementSchema>;
export type MovementReason = StockMovement['reason'];

export const stockMovementsCollection = defineCollection({
  schema: stockMovementSchema,
  subscriberRoles: ['owner', 'retailer'],
  indexedFields: ['partId'],
});
