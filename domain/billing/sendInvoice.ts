import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { assertJobNotCancelled, canInvoiceJob } from '../jobs/jobStatus';
import { appendJobEvent } from '../jobs/jobWrites';
import { idSchema } from '../records/fieldSchemas';
import { createRecord } from '../records/recordWrites';
import { buildBillFields } from './bill';
import { findIssuedInvoice } from './invoice';
import { pricingSchema } from './pricing';

const inputSchema = pricingSchema.extend({ jobId: idSchema, invoiceId: idSchema });

export const sendInvoice = defineCommand(inputSchema, async (input, context) => {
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
    createRecord('invoices', {
      ...buildBillFields(context, job, input),
      id: input.invoiceId,
      number: null,
      status: 'sent',
      paidAmount: 0,
    }),
    appendJobEvent(context, job, 'invoiced'),
  ];
});
