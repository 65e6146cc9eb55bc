import type { Profile } from '../../../domain/account/profile';
import type { Thread } from '../../../domain/messaging/thread';
import type { RecordReader } from '../../../domain/records/RecordReader';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import { defineEffect } from '../effects/defineEffect';
import { loadThreadParties } from './loadThreadParties';
import { updateThreadMembers } from './updateThreadMembers';

/** A garage owner can be in more threads than one transaction can write. */
export const THREAD_BATCH_SIZE = 100;

/** True for a new key or name, and for a mechanic who left the garage. */
export function needsThreadRefresh(before: Profile, after: Profile): boolean {
  return (
    before.publicKey !== after.publicKey ||
    before.name !== after.name ||
    before.grantedScopes.some(scope => !after.grantedScopes.includes(scope))
  );
}

export async function refreshMemberThread(
  reader: RecordReader,
  thread: Thread,
  uid: string,
): Promise<RecordWrite> {
  const parties = thread.assigneeId === uid ? await loadThreadParties(reader, thread.subject) : {};
  return updateThreadMembers(reader, { ...thread, ...parties });
}

/** Refreshes up to THREAD_BATCH_SIZE threads per role in them. refreshRemainingThreads does the rest. */
export const refreshProfileThreads = defineEffect(
  'profiles',
  async ({ before, after: profile }, context) => {
    if (!before || !needsThreadRefresh(before, profile)) {
      return [];
    }
    const threadLists = await Promise.all(
      ['customerId', 'businessOwnerId', 'assigneeId'].map(field =>
        context.findFirstRecords('threads', { [field]: profile.id }, THREAD_BATCH_SIZE),
      ),
    );
    const threadsById = new Map(threadLists.flat().map(thread => [thread.id, thread]));
    return Promise.all(
      [...threadsById.values()].map(thread => refreshMemberThread(context, thread, profile.id)),
    );
  },
);
