import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import type { CommandContext } from '../commands/defineCommand';
import { assertJobNotCancelled, canInvoiceJob } from '../jobs/jobStatus';
import { findIssuedInvoice } from './invoice';

/** Throws unless the actor owns the garage, the work is done, and no invoice is issued. */
export async function loadInvoiceableJob(context: CommandContext, jobId: string) {
  const job = await context.getRecord('jobs', jobId);
  const invoices = await context.findRecords('invoices', { jobId });

  assertBusinessOwner(context.actor, job.businessId);
  assertJobNotCancelled(job.status);
  if (!canInvoiceJob(job.status)) {
    throw new CommandError('job_not_ready', { status: job.status });
  }
  if (findIssuedInvoice(invoices)) {
    throw new CommandError('invoice_exists');
  }
  return { job, invoices };
}
