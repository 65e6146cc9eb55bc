import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { assertJobOpen } from '../jobs/jobStatus';
import { loadStaffJob } from '../jobs/loadStaffJob';
import { idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';

const inputSchema = z.object({ jobId: idSchema, lineId: idSchema, partId: idSchema });

/** Sets the part that completing the job takes from stock for an approved line. No price changes. */
export const setWorkLinePart = defineCommand(
  inputSchema,
  async ({ jobId, lineId, partId }, context) => {
    const job = await loadStaffJob(context, jobId);
    const part = await context.getRecord('parts', partId);

    assertJobOpen(job.status);
    if (part.businessId !== job.businessId) {
      throw new CommandError('invalid_input', { field: 'partId' });
    }
    if (!job.workLines.some(line => line.id === lineId && line.kind === 'part')) {
      throw new CommandError('invalid_input', { field: 'lineId' });
    }

    const workLines = job.workLines.map(line => (line.id === lineId ? { ...line, partId } : line));
    return [updateRecord('jobs', job, { workLines })];
  },
);
