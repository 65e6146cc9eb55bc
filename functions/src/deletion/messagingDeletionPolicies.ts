import { ANONYMIZED_TEXT } from '../../../domain/account/anonymization';
import type { Thread } from '../../../domain/messaging/thread';
import { updateRecord } from '../../../domain/records/recordWrites';
import { getUserScope } from '../../../domain/records/scopes';
import { messagingCollections } from '../../../domain/registry/messaging';
import { updateThreadMembers } from '../messaging/updateThreadMembers';
import { deleteMatches, matchUser } from './deletionFilters';
import type { DeletionPolicies } from './DeletionStep';

function anonymizeThread(thread: Thread, uid: string): Thread {
  return {
    ...thread,
    ...(thread.customerId === uid && {
      topic: '',
      customerName: ANONYMIZED_TEXT,
      customerPhone: '',
    }),
    ...(thread.businessOwnerId === uid && { businessPhone: '' }),
    members: thread.members.map(member =>
      member.id === uid ? { ...member, name: ANONYMIZED_TEXT, keys: [] } : member,
    ),
  };
}

export const MESSAGING_DELETION_POLICIES: DeletionPolicies<keyof typeof messagingCollections> = {
  messages: [deleteMatches('messages', matchUser('ownerId'))],
  readReceipts: [deleteMatches('readReceipts', matchUser('ownerId'))],
  threads: [
    {
      getFilters: matchUser('allMemberIds', 'array-contains'),
      async handleRecord(thread, context) {
        const { record } = await updateThreadMembers(
          context,
          anonymizeThread(thread, context.actor.id),
        );
        // Former members cached the name too, so they receive this version.
        return [
          updateRecord('threads', record, { readScopes: record.allMemberIds.map(getUserScope) }),
        ];
      },
    },
  ],
};
