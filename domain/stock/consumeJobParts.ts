import type { CommandContext } from '../commands/defineCommand';
import type { Job } from '../jobs/job';
import type { RecordWrite } from '../records/recordWrites';

export async function consumeJobParts(_context: CommandContext, _job: Job): Promise<RecordWrite[]> {
  return [];
}
