import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { tinSchema } from '../business/tinSchema';
import { LIMITS } from '../limits';
import { defineCollection } from '../records/defineCollection';
import { noteSchema } from '../records/fieldSchemas';
import { billSchema, getBillSummary } from './bill';

export const ebmReceiptNumberSchema = z.string().trim().min(1).max(LIMITS.referenceLength);

export const invoiceSchema = billSchema.extend({
  /** Sequential per garage; null until the server assigns it. */
  number: z.number().int().nullable(),
  status: z.enum(['draft', 'sent', 'paid', 'void']),
  /** The sum of confirmed payments, maintained by the server. */
  paidAmount: z.number().int().nonnegative(),
  businessTin: tinSchema.nullable().default(null),
  customerTin: tinSchema.nullable().default(null),
  /** The number of the fiscal receipt, which the tax authority's EBM system issues. */
  ebmReceiptNumber: ebmReceiptNumberSchema.nullable().default(null),
  voidReason: noteSchema.nullable().default(null),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** A job has at most one invoice that is sent or paid. */
export function findIssuedInvoice(invoices: Invoice[]): Invoice | null {
  return invoices.find(invoice => invoice.status === 'sent' || invoice.status === 'paid') ?? null;
}

export const invoicesCollection = defineCollection({
  schema: invoiceSchema,
  subscriberRoles: ['owner', ...VEHICLE_OWNER_ROLES],
  indexedFields: ['jobId'],
  views: { unpaid: invoice => invoice.status === 'sent' },
  getSummary: (invoice: Invoice) => getBillSummary(invoice),
});
