import { CommandError } from '../../../domain/commands/CommandError';
import { loadThreadDescription } from '../../../domain/messaging/loadThreadDescription';
import { defineEffect } from '../effects/defineEffect';
import { loadThreadParties } from './loadThreadParties';
import { updateThreadMembers } from './updateThreadMembers';

/** Replaces the provisional members of a new thread, and rejects an actor who is not a real one. */
export const populateNewThread = defineEffect('threads', async ({ before, after }, context) => {
  if (before) {
    return [];
  }
  const thread = {
    ...after,
    ...(await loadThreadDescription(context, after.subject, context.actor)),
    ...(await loadThreadParties(context, after.subject)),
    members: [],
    memberIds: [],
    createdAt: Date.now(),
  };
  const write = await updateThreadMembers(context, thread, thread.createdAt);

  if (!thread.businessOwnerId || !write.record.memberIds.includes(context.actor.id)) {
    throw new CommandError('thread_membership_required', { threadId: thread.id });
  }
  return [write];
});
