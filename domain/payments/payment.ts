import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { LIMITS } from '../limits';
import { defineCollection } from '../records/defineCollection';
import {
  amountSchema,
  dateSchema,
  idSchema,
  noteSchema,
  timestampSchema,
} from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';

export const PAYMENT_METHODS = ['mobile_money', 'card', 'cash'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const paymentReferenceSchema = z.string().trim().min(1).max(LIMITS.referenceLength);

/** A payment names either a job or an order. */
export const paymentSchema = syncedRecordSchema.extend({
  /** The payee. */
  businessId: idSchema,
  jobId: idSchema.nullable(),
  orderId: idSchema.nullable(),
  /** Set by the server once the job has an invoice. */
  invoiceId: idSchema.nullable(),
  payerName: z.string(),
  method: z.enum(PAYMENT_METHODS),
  amount: amountSchema.min(1),
  reference: paymentReferenceSchema.nullable(),
  /** reference without case or separators, indexed for the uniqueness check. */
  referenceKey: z.string().nullable().default(null),
  status: z.enum(['pending', 'confirmed', 'failed', 'reversed']),
  reversalReason: noteSchema.nullable().default(null),
  /** The uid of the owner who confirmed it. */
  takenBy: idSchema.nullable(),
  at: timestampSchema,
  /** The Kigali date of `at`, indexed for daily totals. */
  date: dateSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const paymentsCollection = defineCollection({
  schema: paymentSchema,
  subscriberRoles: ['owner', 'retailer', ...VEHICLE_OWNER_ROLES],
  indexedFields: ['jobId', 'orderId', 'date', 'referenceKey'],
  views: {
    pending: payment => payment.status === 'pending',
    reversed: payment => payment.status === 'reversed',
  },
  getSummary: payment => ({ text: payment.payerName, amount: payment.amount }),
});
