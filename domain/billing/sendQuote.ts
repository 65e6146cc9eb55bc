import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { assertJobNotCancelled } from '../jobs/jobStatus';
import { appendJobEvent, transitionJob } from '../jobs/jobWrites';
import { idSchema } from '../records/fieldSchemas';
import { createRecord, updateRecord } from '../records/recordWrites';
import { buildBillFields } from './bill';
import { pricingSchema } from './pricing';

const inputSchema = pricingSchema.extend({ jobId: idSchema, quoteId: idSchema });

/** Sends the job's quote. When the job has one already, this is its next revision. */
export const sendQuote = defineCommand(inputSchema, async (input, context) => {
  const job = await context.getRecord('jobs', input.jobId);
  const [existingQuote] = await context.findRecords('quotes', { jobId: job.id });

  assertBusinessOwner(context.actor, job.businessId);
  assertJobNotCancelled(job.status);
  if (existingQuote?.status === 'accepted') {
    throw new CommandError('quote_already_answered');
  }

  const fields = { ...buildBillFields(context, job, input), status: 'sent' as const };
  if (existingQuote) {
    return [
      updateRecord('quotes', existingQuote, { ...fields, revision: existingQuote.revision + 1 }),
      appendJobEvent(context, job, 'quote_revised'),
    ];
  }
  return [
    createRecord('quotes', { ...fields, id: input.quoteId, revision: 1 }),
    transitionJob(context, job, 'quoted'),
  ];
});
