import { defineCollection } from '../records/defineCollection';
import { amountSchema, idSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';

/** What the business pays for one unit. It has its part's id, and only the owner reads it. */
export const partCostsCollection = defineCollection({
  schema: syncedRecordSchema.extend({ businessId: idSchema, cost: amountSchema.nullable() }),
  subscriberRoles: ['owner', 'retailer'],
});
