import { getBillingScopes } from '../../../domain/jobs/jobAccess';
import { defineEffect } from '../effects/defineEffect';
import { createNotifications } from '../notifications/createNotifications';

export const notifyJobEvent = defineEffect('jobs', async ({ before, after: job }, context) => {
  const newEvent = job.timeline.slice(before?.timeline.length ?? 0).at(-1);
  if (!newEvent) {
    return [];
  }
  return createNotifications(context, getBillingScopes(job), {
    type: `job_${newEvent.type}`,
    parameters: { plate: job.plate, businessName: job.businessName },
    subjectCollection: 'jobs',
    subjectId: job.id,
  });
});
