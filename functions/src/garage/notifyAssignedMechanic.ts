import { getMemberScope } from '../../../domain/staff/staffMember';
import { defineEffect } from '../effects/defineEffect';
import { createNotifications } from '../notifications/createNotifications';

export const notifyAssignedMechanic = defineEffect(
  'jobs',
  async ({ before, after: job }, context) => {
    const { mechanicId, mechanicProfileId } = job;
    const isOtherAccount = mechanicProfileId !== null && mechanicProfileId !== context.actor.id;
    if (!mechanicId || !isOtherAccount || mechanicId === before?.mechanicId) {
      return [];
    }
    return createNotifications(context, [getMemberScope(mechanicId)], {
      type: 'job_assigned',
      parameters: { plate: job.plate, businessName: job.businessName },
      subjectCollection: 'jobs',
      subjectId: job.id,
    });
  },
);
