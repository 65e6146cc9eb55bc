import type { CommandContext } from '../commands/defineCommand';
import type { Job } from '../jobs/job';
import type { RecordWrite } from '../records/recordWrites';
import { loadJobPartNeeds } from './jobPartNeeds';
import { moveStock } from './stockWrites';

/** Throws CommandError stock_insufficient for the first part that is short. */
export async function consumeJobParts(context: CommandContext, job: Job): Promise<RecordWrite[]> {
  const needs = await loadJobPartNeeds(context, job);
  return needs.flatMap(({ part, requiredQty }, index) =>
    moveStock(context, part, {
      id: `${context.commandId}_${index}`,
      delta: -requiredQty,
      reason: 'used',
      jobId: job.id,
    }),
  );
}
