import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { assertJobNotCancelled } from '../jobs/jobStatus';
import { appendJobEvent, transitionJob } from '../jobs/jobWrites';
import { idSchema, timestampSchema } from '../records/fieldSchemas';
import { deleteDraft } from './billDrafts';
import { pricingSchema } from './pricing';
import { sortQuotes } from './quote';
import { createQuote, reviseQuote } from './quoteWrites';

const inputSchema = pricingSchema.extend({
  jobId: idSchema,
  quoteId: idSchema,
  /** Omitted to keep the job's promised time. */
  promisedAt: timestampSchema.nullable().optional(),
});

/** Sends the job's first quote. When the job has one already, this is its next revision. */
export const sendQuote = defineCommand(inputSchema, async (input, context) => {
  const job = await context.getRecord('jobs', input.jobId);
  const quotes = await context.findRecords('quotes', { jobId: job.id });
  const [existingQuote] = sortQuotes(quotes);
  const { promisedAt = job.promisedAt } = input;

  assertBusinessOwner(context.actor, job.businessId);
  assertJobNotCancelled(job.status);

  if (existingQuote) {
    return [
      reviseQuote(context, job, existingQuote, input),
      appendJobEvent(context, job, 'quote_revised', { promisedAt }),
    ];
  }
  return [
    createQuote(context, job, input),
    transitionJob(context, job, 'quoted', { promisedAt }),
    ...deleteDraft('quotes', quotes),
  ];
});
