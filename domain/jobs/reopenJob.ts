import { pricingSchema } from '../billing/pricing';
import { createQuote } from '../billing/quoteWrites';
import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { createRecord, updateRecord } from '../records/recordWrites';
import { getJobMechanicFields } from '../staff/staffMember';
import { createJob, transitionJob } from './jobWrites';

const inputSchema = pricingSchema.extend({
  jobId: idSchema,
  newJobId: idSchema,
  quoteId: idSchema,
});

/**
 * Replaces a cancelled job with a new one that has its lines and payments. The new job is quoted,
 * because the customer's cancellation withdrew their approval.
 */
export const reopenJob = defineCommand(inputSchema, async (input, context) => {
  const job = await context.getRecord('jobs', input.jobId);
  const payments = await context.findRecords('payments', { jobId: job.id });

  assertBusinessOwner(context.actor, job.businessId);
  if (job.status !== 'cancelled' || job.reopenedAsJobId) {
    throw new CommandError('job_not_reopenable', { status: job.status });
  }

  const requestedJob = createJob(context, {
    ...job,
    id: input.newJobId,
    workLines: [],
    hasOpenOrder: false,
    inspectionSummary: null,
    ...getJobMechanicFields(null),
  }).record;
  const quotedJob = transitionJob(context, requestedJob, 'quoted').record;
  return [
    createRecord('jobs', quotedJob),
    createQuote(context, quotedJob, input),
    updateRecord('jobs', job, { reopenedAsJobId: quotedJob.id }),
    ...payments.map(payment => updateRecord('payments', payment, { jobId: quotedJob.id })),
  ];
});
