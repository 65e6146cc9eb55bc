import { z } from 'zod';
import { defineCommand } from '../commands/defineCommand';
import { findOpenJobs } from '../jobs/findOpenJobs';
import { idSchema } from '../records/fieldSchemas';
import { deleteRecord, updateRecord } from '../records/recordWrites';
import { loadActiveStaffMember } from './loadActiveStaffMember';
import { getJobMechanicFields } from './staffMember';

/**
 * Unlinks the member's account, which makes the server revoke its scopes. Their unfinished jobs
 * become unassigned, and their future shifts are removed.
 */
export const deactivateStaffMember = defineCommand(
  z.object({ staffId: idSchema }),
  async ({ staffId }, context) => {
    const member = await loadActiveStaffMember(context, staffId);
    const jobs = await findOpenJobs(context, {
      businessId: member.businessId,
      mechanicId: staffId,
    });
    const shifts = await context.findRecords('shifts', { staffId });

    return [
      updateRecord('staffMembers', member, { active: false, profileId: null }),
      // A ready job keeps its mechanic, because it counts toward their performance.
      ...jobs.map(job =>
        updateRecord(
          'jobs',
          job,
          job.status === 'ready' ? { mechanicProfileId: null } : getJobMechanicFields(null),
        ),
      ),
      ...shifts
        .filter(shift => shift.start > context.occurredAt)
        .map(shift => deleteRecord('shifts', shift)),
    ];
  },
);
