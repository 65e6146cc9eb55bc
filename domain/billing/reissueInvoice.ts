import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { appendJobEvent } from '../jobs/jobWrites';
import { idSchema, noteSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { createInvoice, invoiceInputSchema } from './createInvoice';

const inputSchema = invoiceInputSchema.extend({
  voidedInvoiceId: idSchema,
  voidReason: noteSchema.min(1),
});

/** Voids a sent invoice and issues its replacement. Payments name the job, so they carry over. */
export const reissueInvoice = defineCommand(inputSchema, async (input, context) => {
  const invoice = await context.getRecord('invoices', input.voidedInvoiceId);
  const job = await context.getRecord('jobs', invoice.jobId);

  assertBusinessOwner(context.actor, job.businessId);
  if (invoice.status === 'void') {
    throw new CommandError('invoice_already_void');
  }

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
