import { z } from 'zod';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { findActorStaffMember } from '../staff/findActorStaffMember';
import { getJobMechanicFields } from '../staff/staffMember';
import { transitionJob } from './jobWrites';
import { loadStaffJob } from './loadStaffJob';

/** An unassigned job goes to whoever starts it. An owner has no staff record, so their uid is the id. */
export const startWork = defineCommand(z.object({ jobId: idSchema }), async (input, context) => {
  const { id: profileId, name } = context.actor;
  const job = await loadStaffJob(context, input.jobId);
  const member = await findActorStaffMember(context, job.businessId);

  const changes = job.mechanicId
    ? {}
    : getJobMechanicFields(member ?? { id: profileId, name, profileId });
  return [transitionJob(context, job, 'in_progress', changes)];
});
