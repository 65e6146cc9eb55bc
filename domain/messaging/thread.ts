import { z } from 'zod';
import { ROLES } from '../account/roles';
import { defineCollection } from '../records/defineCollection';
import { idSchema, timestampSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { threadSubjectSchema } from './threadSubject';

/** 32 bytes in base64. */
export const publicKeySchema = z.string().regex(/^[A-Za-z0-9+/]{43}=$/);

const threadMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  joinedAt: timestampSchema,
  /** Oldest first. Earlier keys still authenticate the messages that were sent with them. */
  keys: z.array(z.object({ publicKey: z.string(), addedAt: timestampSchema })),
});
export type ThreadMember = z.infer<typeof threadMemberSchema>;

const threadSchema = syncedRecordSchema.extend({
  subject: threadSubjectSchema,
  /** The job's description and plate, or the order's parts. Empty in a direct thread. */
  topic: z.string(),
  businessName: z.string(),
  businessPhone: z.string(),
  customerName: z.string(),
  /** Empty in a direct thread, where the customer has not given the business their number. */
  customerPhone: z.string(),
  /** The uid of the customer, or of the buying garage's owner. */
  customerId: idSchema.nullable(),
  businessOwnerId: idSchema.nullable(),
  /** The uid of the mechanic or driver. */
  assigneeId: idSchema.nullable(),
  memberIds: z.array(idSchema),
  /** The user scopes of memberIds. The rules require them as the readScopes of each new message. */
  memberScopes: z.array(z.string()),
  /** Current and former members. */
  members: z.array(threadMemberSchema),
  /** The ids of members, as a field that account deletion can query. */
  allMemberIds: z.array(idSchema),
  createdAt: timestampSchema,
});
export type Thread = z.infer<typeof threadSchema>;

export function findThreadMember(thread: Thread, uid: string): ThreadMember | undefined {
  return thread.members.find(member => member.id === uid);
}

export function getCurrentMembers(thread: Thread): ThreadMember[] {
  return thread.members.filter(member => thread.memberIds.includes(member.id));
}

export function getOtherMembers(thread: Thread, uid: string): ThreadMember[] {
  return getCurrentMembers(thread).filter(member => member.id !== uid);
}

export function getMemberKey(member: Pick<ThreadMember, 'keys'>): string | null {
  return member.keys.at(-1)?.publicKey ?? null;
}

/** Returns the other side of the thread, as uid sees it. phone can be empty. */
export function getThreadContact(thread: Thread, uid: string): { name: string; phone: string } {
  if (uid === thread.customerId) {
    return { name: thread.businessName, phone: thread.businessPhone };
  }
  if (thread.customerId) {
    return { name: thread.customerName, phone: thread.customerPhone };
  }
  const names = getOtherMembers(thread, uid).map(member => member.name);
  return { name: names.join(', '), phone: '' };
}

export const threadsCollection = defineCollection({
  schema: threadSchema,
  subscriberRoles: ROLES,
  getSummary: thread => ({ text: thread.topic || thread.businessName }),
});
