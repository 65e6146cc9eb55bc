import { z } from 'zod';
import { LIMITS } from '../limits';
import { amountSchema, idSchema } from '../records/fieldSchemas';

export const STANDARD_TAX_RATE_PCT = 18;
export const taxRateSchema = z.number().min(0).max(100).multipleOf(0.01);

export const LINE_KINDS = ['labour', 'part'] as const;

export const lineItemSchema = z.object({
  id: idSchema,
  kind: z.enum(LINE_KINDS),
  description: z.string().trim().min(1).max(LIMITS.lineDescriptionLength),
  partId: idSchema.nullable().default(null),
  qty: z.number().positive().max(LIMITS.quantity).multipleOf(0.01),
  unitPrice: amountSchema,
  currency: z.literal('RWF').default('RWF'),
});
export type LineItem = z.infer<typeof lineItemSchema>;

export const workLineSchema = lineItemSchema.omit({ unitPrice: true, currency: true });
export type WorkLine = z.infer<typeof workLineSchema>;

export function removePrices(lines: LineItem[]): WorkLine[] {
  return lines.map(line => workLineSchema.parse(line));
}

/** What the garage enters on a quote or an invoice. */
export const pricingSchema = z.object({
  lines: z.array(lineItemSchema).max(LIMITS.lineCount),
  taxRatePct: taxRateSchema,
  taxMode: z.enum(['added', 'included']).default('added'),
  discount: amountSchema.default(0),
});
export type Pricing = z.infer<typeof pricingSchema>;
