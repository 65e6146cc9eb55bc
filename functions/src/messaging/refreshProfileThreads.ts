import type { Thread } from '../../../domain/messaging/thread';
import type { RecordReader } from '../../../domain/records/RecordReader';
import { defineEffect } from '../effects/defineEffect';
import { loadThreadParties } from './loadThreadParties';
import { updateThreadMembers } from './updateThreadMembers';

async function findMemberThreads(reader: RecordReader, uid: string): Promise<Thread[]> {
  const results = await Promise.all([
    reader.findRecords('threads', { customerId: uid }),
    reader.findRecords('threads', { businessOwnerId: uid }),
    reader.findRecords('threads', { assigneeId: uid }),
  ]);
  return [...new Map(results.flat().map(thread => [thread.id, thread])).values()];
}

/** Copies a new key or name to the member's threads, and removes a mechanic who left the garage. */
export const refreshProfileThreads = defineEffect(
  'profiles',
  async ({ before, after: profile }, context) => {
    if (!before) {
      return [];
    }
    const hasRevokedScope = before.grantedScopes.some(
      scope => !profile.grantedScopes.includes(scope),
    );
    if (
      !hasRevokedScope &&
      before.publicKey === profile.publicKey &&
      before.name === profile.name
    ) {
      return [];
    }

    const threads = await findMemberThreads(context, profile.id);
    return Promise.all(
      threads.map(async thread => {
        const canLoseMembership = hasRevokedScope && thread.assigneeId === profile.id;
        const parties = canLoseMembership ? await loadThreadParties(context, thread.subject) : {};
        return updateThreadMembers(context, { ...thread, ...parties });
      }),
    );
  },
);
