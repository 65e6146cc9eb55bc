import { z } from 'zod';
import { defineCommand } from '../commands/defineCommand';
import { idSchema, odometerSchema, timestampSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { jobSchema } from './job';
import { loadStaffJob } from './loadStaffJob';

/** An omitted field keeps its value, so concurrent edits of different fields both survive. */
const inputSchema = z.object({
  jobId: idSchema,
  description: jobSchema.shape.description.optional(),
  odometerKm: odometerSchema.nullable().optional(),
  promisedAt: timestampSchema.nullable().optional(),
});

export const updateJobDetails = defineCommand(
  inputSchema,
  async ({ jobId, ...changes }, context) => [
    updateRecord('jobs', await loadStaffJob(context, jobId), changes),
  ],
);
