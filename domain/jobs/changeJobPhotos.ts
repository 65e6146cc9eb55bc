import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { LIMITS } from '../limits';
import { idSchema, photoIdsSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { assertJobOpen } from './jobStatus';
import { loadStaffJob } from './loadStaffJob';

const inputSchema = z.object({
  jobId: idSchema,
  field: z.enum(['photoIds', 'handoverPhotoIds']),
  addedIds: photoIdsSchema.default([]),
  removedIds: photoIdsSchema.default([]),
});
export type JobPhotoField = z.infer<typeof inputSchema>['field'];

/** A closed job's photos are evidence of the vehicle's condition, so none can be removed. */
export const changeJobPhotos = defineCommand(inputSchema, async (input, context) => {
  const job = await loadStaffJob(context, input.jobId);
  const photoIds = [...new Set([...job[input.field], ...input.addedIds])].filter(
    id => !input.removedIds.includes(id),
  );

  if (input.removedIds.length > 0) {
    assertJobOpen(job.status);
  }
  if (photoIds.length > LIMITS.photoCount) {
    throw new CommandError('job_photo_limit', { maximum: LIMITS.photoCount });
  }

  return [updateRecord('jobs', job, { [input.field]: photoIds })];
});
