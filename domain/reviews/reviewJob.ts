import { isBusinessStaff } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { createRecord } from '../records/recordWrites';
import { getUserScope } from '../records/scopes';
import { getReviewId, reviewSchema } from './review';

const inputSchema = reviewSchema.pick({ jobId: true, rating: true, comment: true });

export const reviewJob = defineCommand(inputSchema, async (input, context) => {
  const { actor } = context;
  const job = await context.getRecord('jobs', input.jobId);
  const id = getReviewId(job.id);

  if (isBusinessStaff(actor, job.businessId)) {
    throw new CommandError('review_own_garage');
  }
  if (job.customerId !== actor.id) {
    throw new CommandError('permission_denied');
  }
  if (job.status !== 'completed') {
    throw new CommandError('review_job_incomplete');
  }
  if (await context.findRecord('reviews', id)) {
    throw new CommandError('review_exists');
  }

  return [
    createRecord('reviews', {
      ...input,
      id,
      readScopes: [getUserScope(actor.id)],
      businessId: job.businessId,
      customerId: actor.id,
      createdAt: context.occurredAt,
    }),
  ];
});
