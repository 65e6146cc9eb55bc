import type { Profile } from '../../../domain/account/profile';
import {
  findThreadMember,
  getMemberKey,
  type Thread,
  type ThreadMember,
} from '../../../domain/messaging/thread';
import type { RecordReader } from '../../../domain/records/RecordReader';
import { updateRecord, type TypedRecordWrite } from '../../../domain/records/recordWrites';
import { getUserScope } from '../../../domain/records/scopes';

function buildMember(thread: Thread, profile: Profile, time: number): ThreadMember {
  const { id, name, publicKey } = profile;
  const { keys = [], joinedAt = time } = findThreadMember(thread, id) ?? {};
  const hasNewKey = publicKey !== null && publicKey !== getMemberKey({ keys });

  return {
    id,
    name,
    joinedAt: thread.memberIds.includes(id) ? joinedAt : time,
    keys: hasNewKey ? [...keys, { publicKey, addedAt: time }] : keys,
  };
}

/** Derives the members, their keys and the scopes from customerId, businessOwnerId and assigneeId. */
export async function updateThreadMembers(
  reader: RecordReader,
  thread: Thread,
  time = Date.now(),
): Promise<TypedRecordWrite<'threads'>> {
  const partyIds = new Set([thread.customerId, thread.businessOwnerId, thread.assigneeId]);
  const profiles = await Promise.all(
    [...partyIds].map(uid => (uid ? reader.findRecord('profiles', uid) : null)),
  );
  const members = profiles.flatMap(profile =>
    profile ? [buildMember(thread, profile, time)] : [],
  );
  const memberIds = members.map(member => member.id);

  return updateRecord('threads', thread, {
    memberIds,
    allMemberIds: [...new Set([...memberIds, ...thread.members.map(member => member.id)])],
    memberScopes: memberIds.map(getUserScope),
    members: [...members, ...thread.members.filter(member => !memberIds.includes(member.id))],
    // A removed member can read this one version, which tells their phone of the removal.
    readScopes: [...new Set([...memberIds, ...thread.memberIds])].map(getUserScope),
  });
}
