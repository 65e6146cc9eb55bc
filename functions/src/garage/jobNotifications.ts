import type { Job, JobEvent } from '../../../domain/jobs/job';
import { getBillingScopes } from '../../../domain/jobs/jobAccess';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import { getUserScope } from '../../../domain/records/scopes';
import { getMemberScope } from '../../../domain/staff/staffMember';
import type { ServerContext } from '../commands/ServerContext';
import { defineEffect } from '../effects/defineEffect';
import { createNotifications } from '../notifications/createNotifications';

/** The events that change what the assigned mechanic should do. */
const MECHANIC_EVENT_TYPES: JobEvent['type'][] = [
  'approved',
  'extra_approved',
  'extra_declined',
  'cancelled',
];

/** Each notification names the recipient's other party. */
function createJobNotifications(
  context: ServerContext,
  recipientScopes: string[],
  job: Job,
  type: string,
): RecordWrite[] {
  const { plate, businessName, customerName, customerId } = job;
  return recipientScopes.flatMap(scope =>
    createNotifications(context, [scope], {
      type,
      parameters:
        customerId && scope === getUserScope(customerId)
          ? { plate, businessName }
          : { plate, customerName },
      subjectCollection: 'jobs',
      subjectId: job.id,
    }),
  );
}

/** Returns no write for a job whose mechanic has no account, or is the owner. */
export function createMechanicNotifications(
  context: ServerContext,
  job: Job,
  type: string,
): RecordWrite[] {
  const { mechanicId, mechanicProfileId } = job;
  return mechanicId && mechanicProfileId && mechanicId !== mechanicProfileId
    ? createJobNotifications(context, [getMemberScope(mechanicId)], job, type)
    : [];
}

export const notifyJobEvent = defineEffect('jobs', async ({ before, after: job }, context) => {
  const newEvent = job.timeline.slice(before?.timeline.length ?? 0).at(-1);
  if (!newEvent) {
    return [];
  }
  const type = `job_${newEvent.type}`;
  return [
    ...createJobNotifications(context, getBillingScopes(job), job, type),
    ...(MECHANIC_EVENT_TYPES.includes(newEvent.type)
      ? createMechanicNotifications(context, job, type)
      : []),
  ];
});

export const notifyAssignedMechanic = defineEffect(
  'jobs',
  async ({ before, after: job }, context) =>
    job.mechanicId === before?.mechanicId
      ? []
      : createMechanicNotifications(context, job, 'job_assigned'),
);
