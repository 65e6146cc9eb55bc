import { defineCollection } from '../records/defineCollection';
import { idSchema, nameSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { pricingSchema } from './pricing';

/** Lines that a garage quotes often, under one name. */
export const savedServiceSchema = syncedRecordSchema.extend({
  businessId: idSchema,
  name: nameSchema,
  lines: pricingSchema.shape.lines,
});

export const savedServicesCollection = defineCollection({
  schema: savedServiceSchema,
  subscriberRoles: ['owner'],
  getSummary: service => ({ text: service.name }),
});
