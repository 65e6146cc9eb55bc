import { z } from 'zod';
import type { CommandContext } from '../commands/defineCommand';
import type { Job } from '../jobs/job';
import { idSchema } from '../records/fieldSchemas';
import { createRecord, type RecordWrite } from '../records/recordWrites';
import { buildBillFields } from './bill';
import { invoiceSchema } from './invoice';
import { pricingSchema } from './pricing';

export const invoiceInputSchema = pricingSchema.extend({
  jobId: idSchema,
  invoiceId: idSchema,
  customerTin: invoiceSchema.shape.customerTin,
  ebmReceiptNumber: invoiceSchema.shape.ebmReceiptNumber,
});

/** The server assigns the number, and credits the job's payments to the invoice. */
export async function createInvoice(
  context: CommandContext,
  job: Job,
  input: z.infer<typeof invoiceInputSchema>,
): Promise<RecordWrite> {
  const garage = await context.findRecord('businesses', job.businessId);

  return createRecord('invoices', {
    ...buildBillFields(context, job, input),
    id: input.invoiceId,
    number: null,
    status: 'sent',
    paidAmount: 0,
    businessTin: garage?.tin ?? null,
    customerTin: input.customerTin,
    ebmReceiptNumber: input.ebmReceiptNumber,
    voidReason: null,
  });
}
