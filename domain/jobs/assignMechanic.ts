import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { loadActiveStaffMember } from '../staff/loadActiveStaffMember';
import { getJobMechanicFields } from '../staff/staffMember';
import { assertJobOpen } from './jobStatus';

const inputSchema = z.object({ jobId: idSchema, staffId: idSchema.nullable() });

export const assignMechanic = defineCommand(inputSchema, async (input, context) => {
  const job = await context.getRecord('jobs', input.jobId);

  assertBusinessOwner(context.actor, job.businessId);
  assertJobOpen(job.status);
  const member = input.staffId ? await loadActiveStaffMember(context, input.staffId) : null;
  if (member && member.businessId !== job.businessId) {
    throw new CommandError('invalid_input', { field: 'staffId' });
  }

  return [updateRecord('jobs', job, getJobMechanicFields(member))];
});
