import { defineCommand } from '../commands/defineCommand';
import { appendJobEvent } from '../jobs/jobWrites';
import { deleteDraft } from './billDrafts';
import { createInvoice, invoiceInputSchema } from './createInvoice';
import { loadInvoiceableJob } from './loadInvoiceableJob';
import { voidUnansweredQuotes } from './quoteWrites';

export const sendInvoice = defineCommand(invoiceInputSchema, async (input, context) => {
  const { job, invoices } = await loadInvoiceableJob(context, input.jobId);

  return [
    await createInvoice(context, job, input),
    appendJobEvent(context, job, 'invoiced'),
    ...(await voidUnansweredQuotes(context, job)),
    ...deleteDraft('invoices', invoices),
  ];
});
