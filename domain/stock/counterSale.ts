import { z } from 'zod';
import { sumLineTotals } from '../billing/calculateTotals';
import { CommandError } from '../commands/CommandError';
import { LIMITS } from '../limits';
import { PAYMENT_METHODS } from '../payments/payment';
import { defineCollection } from '../records/defineCollection';
import {
  amountSchema,
  dateSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { stockQtySchema } from './part';

export const saleLineSchema = z.object({
  partId: idSchema,
  name: nameSchema,
  qty: stockQtySchema.min(1),
  unitPrice: amountSchema,
});
export type SaleLine = z.infer<typeof saleLineSchema>;

/** A sale that is paid and handed over at once, without an order. */
export const counterSaleSchema = syncedRecordSchema.extend({
  businessId: idSchema,
  lines: z
    .array(saleLineSchema)
    .min(1)
    .max(LIMITS.lineCount)
    .refine(lines => new Set(lines.map(line => line.partId)).size === lines.length),
  total: amountSchema,
  method: z.enum(PAYMENT_METHODS),
  isReturned: z.boolean(),
  at: timestampSchema,
  /** The Kigali date of `at`, indexed for reports. */
  date: dateSchema,
});
export type CounterSale = z.infer<typeof counterSaleSchema>;

/** Throws CommandError total_too_large above LIMITS.amount. */
export function calculateSaleTotal(lines: SaleLine[]): number {
  const total = sumLineTotals(lines);
  if (total > LIMITS.amount) {
    throw new CommandError('total_too_large', { maximum: LIMITS.amount });
  }
  return total;
}

export const counterSalesCollection = defineCollection({
  schema: counterSaleSchema,
  subscriberRoles: ['retailer'],
  indexedFields: ['date'],
  getSummary: sale => ({ text: sale.lines.map(line => line.name).join(', '), amount: sale.total }),
});
