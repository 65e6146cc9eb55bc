import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { LIMITS } from '../limits';
import { idSchema, noteSchema, photoIdsSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { createJobEvent } from './jobWrites';
import { loadStaffJob } from './loadStaffJob';

export const jobUpdateSchema = z.object({
  jobId: idSchema,
  note: noteSchema.min(1),
  photoIds: photoIdsSchema.default([]),
});

export const postJobUpdate = defineCommand(
  jobUpdateSchema,
  async ({ jobId, ...content }, context) => {
    const job = await loadStaffJob(context, jobId);

    if (job.timeline.filter(event => event.type === 'progress').length >= LIMITS.jobUpdateCount) {
      throw new CommandError('job_update_limit', { maximum: LIMITS.jobUpdateCount });
    }

    const event = { ...createJobEvent(context, 'progress'), ...content };
    return [updateRecord('jobs', job, { timeline: [...job.timeline, event] })];
  },
);
