import { z } from 'zod';
import { assertBusinessStaff } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { transitionJob } from './jobWrites';

export const startWork = defineCommand(z.object({ jobId: idSchema }), async (input, context) => {
  const job = await context.getRecord('jobs', input.jobId);

  assertBusinessStaff(context.actor, job.businessId);

  const mechanic = job.mechanicName
    ? {}
    : { mechanicId: context.actor.id, mechanicName: context.actor.name };
  return [transitionJob(context, job, 'in_progress', mechanic)];
});
