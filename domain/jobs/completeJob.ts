import { z } from 'zod';
import { voidUnansweredQuotes } from '../billing/quoteWrites';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { consumeJobParts } from '../stock/consumeJobParts';
import { transitionJob } from './jobWrites';
import { loadStaffJob } from './loadStaffJob';
import { getWarrantyEndDate, warrantyMonthsSchema } from './warranty';

const inputSchema = z.object({
  jobId: idSchema,
  warrantyMonths: warrantyMonthsSchema.default(0),
  countsAsService: z.boolean().default(true),
});

/** Payment is no precondition: a job can complete with a balance owing. */
export const completeJob = defineCommand(inputSchema, async (input, context) => {
  const job = await loadStaffJob(context, input.jobId);

  return [
    transitionJob(context, job, 'completed', {
      completedAt: context.occurredAt,
      countsAsService: input.countsAsService,
      warrantyEndsOn: getWarrantyEndDate(context.occurredAt, input.warrantyMonths),
      isWaitingForParts: false,
    }),
    ...(await voidUnansweredQuotes(context, job)),
    ...(await consumeJobParts(context, job)),
  ];
});
