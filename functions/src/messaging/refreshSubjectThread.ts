import { loadThreadDescription } from '../../../domain/messaging/loadThreadDescription';
import { getThreadId, type ThreadSubject } from '../../../domain/messaging/threadSubject';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import type { ServerContext } from '../commands/ServerContext';
import { defineEffect } from '../effects/defineEffect';
import { loadThreadParties } from './loadThreadParties';
import { updateThreadMembers } from './updateThreadMembers';

async function refreshSubjectThread(
  context: ServerContext,
  subject: ThreadSubject,
): Promise<RecordWrite[]> {
  const thread = await context.findRecord('threads', getThreadId(subject, context.actor.id));
  if (!thread) {
    return [];
  }
  return [
    await updateThreadMembers(context, {
      ...thread,
      ...(await loadThreadDescription(context, subject, context.actor)),
      ...(await loadThreadParties(context, subject)),
    }),
  ];
}

export const refreshJobThread = defineEffect('jobs', async ({ before, after: job }, context) => {
  const hasNewParty =
    before &&
    (before.customerId !== job.customerId || before.mechanicProfileId !== job.mechanicProfileId);
  return hasNewParty ? refreshSubjectThread(context, { jobId: job.id }) : [];
});

export const refreshOrderThread = defineEffect(
  'orders',
  async ({ before, after: order }, context) =>
    before && before.driverId !== order.driverId
      ? refreshSubjectThread(context, { orderId: order.id })
      : [],
);
