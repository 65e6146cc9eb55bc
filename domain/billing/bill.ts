import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import type { CommandContext } from '../commands/defineCommand';
import type { Job } from '../jobs/job';
import { getBillingScopes } from '../jobs/jobAccess';
import { LIMITS } from '../limits';
import type { RecordSummary } from '../records/defineCollection';
import { amountSchema, idSchema, timestampSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { calculateTotals, sumLineTotals } from './calculateTotals';
import { pricingSchema, type Pricing } from './pricing';

/** The fields that quotes and invoices share. */
export const billSchema = syncedRecordSchema.extend({
  ...pricingSchema.shape,
  jobId: idSchema,
  businessId: idSchema,
  customerId: idSchema.nullable(),
  customerName: z.string(),
  plate: z.string(),
  subtotal: amountSchema,
  tax: amountSchema,
  total: amountSchema,
  issuedAt: timestampSchema,
});
export type Bill = z.infer<typeof billSchema>;

export function getBillSummary(bill: Bill): RecordSummary {
  const descriptions = bill.lines.map(line => line.description).join(', ');
  return { text: `${bill.plate} · ${descriptions}`, amount: bill.total };
}

/** Validates the pricing and returns a bill's fields, with totals computed from its lines. */
export function buildBillFields(context: CommandContext, job: Job, pricing: Pricing) {
  const { lines, taxRatePct, taxMode, discount } = pricing;
  const totals = calculateTotals(pricing);

  if (lines.length === 0) {
    throw new CommandError('lines_empty');
  }
  if (discount > sumLineTotals(lines)) {
    throw new CommandError('discount_too_large', { maximum: sumLineTotals(lines) });
  }
  if (totals.total > LIMITS.amount) {
    throw new CommandError('total_too_large', { maximum: LIMITS.amount });
  }

  return {
    readScopes: getBillingScopes(job),
    jobId: job.id,
    businessId: job.businessId,
    customerId: job.customerId,
    customerName: job.customerName,
    plate: job.plate,
    lines,
    taxRatePct,
    taxMode,
    discount,
    ...totals,
    issuedAt: context.occurredAt,
  };
}
