import { defineCommand } from '../commands/defineCommand';
import { appendJobEvent } from '../jobs/jobWrites';
import { idSchema, noteSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { createInvoice, invoiceInputSchema } from './createInvoice';
import { loadIssuedInvoice } from './loadIssuedInvoice';

const inputSchema = invoiceInputSchema.extend({
  voidedInvoiceId: idSchema,
  voidReason: noteSchema.min(1),
});

/** Voids a sent invoice and issues its replacement. Payments name the job, so they carry over. */
export const reissueInvoice = defineCommand(inputSchema, async (input, context) => {
  const invoice = await loadIssuedInvoice(context, input.voidedInvoiceId);
  const job = await context.getRecord('jobs', invoice.jobId);

  return [
    await createInvoice(context, job, input),
    updateRecord('invoices', invoice, {
      status: 'void',
      voidReason: input.voidReason,
      paidAmount: 0,
    }),
    appendJobEvent(context, job, 'invoice_reissued'),
  ];
});
