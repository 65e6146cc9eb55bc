import { z } from 'zod';
import { assertBusinessStaff } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { consumeJobParts } from '../stock/consumeJobParts';
import { transitionJob } from './jobWrites';

export const completeJob = defineCommand(z.object({ jobId: idSchema }), async (input, context) => {
  const job = await context.getRecord('jobs', input.jobId);

  assertBusinessStaff(context.actor, job.businessId);

  return [
    transitionJob(context, job, 'completed', { completedAt: context.occurredAt }),
    ...(await consumeJobParts(context, job)),
  ];
});
