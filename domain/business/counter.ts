import { z } from 'zod';
import { defineCollection } from '../records/defineCollection';
import { idSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';

/** A per-business sequence, such as invoice numbers. Only the server reads it. */
export const countersCollection = defineCollection({
  schema: syncedRecordSchema.extend({ businessId: idSchema, lastValue: z.number().int() }),
  subscriberRoles: [],
});
