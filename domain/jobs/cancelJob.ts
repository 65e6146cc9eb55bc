import { z } from 'zod';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { assertOwnerOrCustomer } from './jobAccess';
import { transitionJob } from './jobWrites';

export const cancelJob = defineCommand(z.object({ jobId: idSchema }), async (input, context) => {
  const job = await context.getRecord('jobs', input.jobId);

  assertOwnerOrCustomer(context.actor, job);

  return [transitionJob(context, job, 'cancelled')];
});
