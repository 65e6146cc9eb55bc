import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { assertJobNotCancelled } from '../jobs/jobStatus';
import { idSchema } from '../records/fieldSchemas';
import { upsertRecord } from '../records/recordWrites';
import { buildDraftFields, findDraft } from './billDrafts';
import { pricingSchema } from './pricing';
import { quoteSchema } from './quote';

const inputSchema = pricingSchema.extend({
  jobId: idSchema,
  quoteId: idSchema,
  promisedAt: quoteSchema.shape.promisedAt,
});

/** Creates or replaces the draft of the job's first quote. */
export const saveQuoteDraft = defineCommand(inputSchema, async (input, context) => {
  const job = await context.getRecord('jobs', input.jobId);
  const draft = findDraft(await context.findRecords('quotes', { jobId: job.id }));

  assertBusinessOwner(context.actor, job.businessId);
  assertJobNotCancelled(job.status);
  if (job.status !== 'requested') {
    throw new CommandError('job_transition_invalid', { from: job.status });
  }

  return [
    upsertRecord('quotes', draft, {
      ...buildDraftFields(context, job, input),
      id: draft?.id ?? input.quoteId,
      supplementNumber: 0,
      revision: 1,
      approval: null,
      promisedAt: input.promisedAt,
    }),
  ];
});
