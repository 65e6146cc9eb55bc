import { z } from 'zod';
import { tinSchema } from '../business/tinSchema';
import { defineCollection } from '../records/defineCollection';
import { idSchema, nameSchema, phoneSchema } from '../records/fieldSchemas';
import { getNamePartition } from '../records/partitions';
import { syncedRecordSchema } from '../records/recordSchemas';

export const customerDetailsSchema = z.object({
  id: idSchema,
  name: nameSchema,
  phone: phoneSchema.nullable(),
  tin: tinSchema.nullable().default(null),
});

/** A garage's own record of a customer, who need not have an account. */
const garageCustomerSchema = syncedRecordSchema.extend({
  ...customerDetailsSchema.shape,
  businessId: idSchema,
});
export type GarageCustomer = z.infer<typeof garageCustomerSchema>;

export const garageCustomersCollection = defineCollection({
  schema: garageCustomerSchema,
  subscriberRoles: ['owner', 'mechanic'],
  getPartition: customer => getNamePartition(customer.name),
  getSummary: customer => ({ text: customer.name }),
});
