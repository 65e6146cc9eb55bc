import { z } from 'zod';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { assertJobOpen } from './jobStatus';
import { appendJobEvent } from './jobWrites';
import { loadStaffJob } from './loadStaffJob';

const inputSchema = z.object({ jobId: idSchema, isWaitingForParts: z.boolean() });

export const setWaitingForParts = defineCommand(
  inputSchema,
  async ({ jobId, isWaitingForParts }, context) => {
    const job = await loadStaffJob(context, jobId);

    assertJobOpen(job.status);

    return [
      isWaitingForParts && !job.isWaitingForParts
        ? appendJobEvent(context, job, 'waiting_for_parts', { isWaitingForParts })
        : updateRecord('jobs', job, { isWaitingForParts }),
    ];
  },
);
