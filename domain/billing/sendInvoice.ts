import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { assertJobNotCancelled, canInvoiceJob } from '../jobs/jobStatus';
import { appendJobEvent } from '../jobs/jobWrites';
import { createInvoice, invoiceInputSchema } from './createInvoice';
import { findIssuedInvoice } from './invoice';
import { voidUnansweredQuotes } from './quoteWrites';

export const sendInvoice = defineCommand(invoiceInputSchema, async (input, context) => {
  const job = await context.getRecord('jobs', input.jobId);
  const invoices = await context.findRecords('invoices', { jobId: job.id });

  assertBusinessOwner(context.actor, job.businessId);
  assertJobNotCancelled(job.status);
  if (!canInvoiceJob(job.status)) {
    throw new CommandError('job_not_ready', { status: job.status });
  }
  if (findIssuedInvoice(invoices)) {
    throw new CommandError('invoice_exists');
  }

  return [
    await createInvoice(context, job, input),
    appendJobEvent(context, job, 'invoiced'),
    ...(await voidUnansweredQuotes(context, job)),
  ];
});
