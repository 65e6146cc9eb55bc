import { z } from 'zod';
import { paymentReferenceSchema } from '../payments/payment';
import { defineCollection } from '../records/defineCollection';
import { amountSchema, idSchema, timestampSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';

const settlementSchema = syncedRecordSchema.extend({
  status: z.enum(['requested', 'paid']),
  driverId: idSchema,
  driverName: z.string(),
  driverPhone: z.string(),
  retailerId: idSchema,
  retailerName: z.string(),
  amount: amountSchema,
  tripIds: z.array(idSchema),
  requestedAt: timestampSchema,
  paidAt: timestampSchema.nullable(),
  reference: paymentReferenceSchema.nullable(),
});
export type Settlement = z.infer<typeof settlementSchema>;

export const settlementsCollection = defineCollection({
  schema: settlementSchema,
  subscriberRoles: ['driver', 'retailer'],
  views: { requested: settlement => settlement.status === 'requested' },
  getSummary: ({ driverName, retailerName, amount }) => ({
    text: `${driverName} · ${retailerName}`,
    amount,
  }),
});
