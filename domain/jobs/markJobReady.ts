import { z } from 'zod';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { transitionJob } from './jobWrites';
import { loadStaffJob } from './loadStaffJob';

export const markJobReady = defineCommand(z.object({ jobId: idSchema }), async (input, context) => {
  const job = await loadStaffJob(context, input.jobId);

  return [transitionJob(context, job, 'ready', { isWaitingForParts: false })];
});
