import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { getJobScopes } from '../jobs/jobAccess';
import { appendJobEvent } from '../jobs/jobWrites';
import { loadStaffJob } from '../jobs/loadStaffJob';
import { LIMITS } from '../limits';
import { idSchema } from '../records/fieldSchemas';
import { createRecord } from '../records/recordWrites';
import { countInspectionResults, inspectionItemSchema } from './inspection';

const inputSchema = z.object({
  jobId: idSchema,
  inspectionId: idSchema,
  items: z.array(inspectionItemSchema).min(1).max(LIMITS.inspectionItemCount),
});

/** A job has one inspection, and signing freezes it. */
export const signInspection = defineCommand(inputSchema, async (input, context) => {
  const job = await loadStaffJob(context, input.jobId);

  if (job.inspectionSummary) {
    throw new CommandError('inspection_already_signed');
  }

  const inspectionSummary = {
    ...countInspectionResults(input.items),
    signedAt: context.occurredAt,
  };
  return [
    appendJobEvent(context, job, 'inspected', { inspectionSummary }),
    createRecord('inspections', {
      id: input.inspectionId,
      readScopes: getJobScopes(job),
      jobId: job.id,
      businessId: job.businessId,
      items: input.items,
      signedBy: context.actor.id,
      signedByName: context.actor.name,
      at: context.occurredAt,
    }),
  ];
});
