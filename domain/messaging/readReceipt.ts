import { z } from 'zod';
import { ROLES } from '../account/roles';
import { defineCollection } from '../records/defineCollection';
import { idSchema, timestampSchema } from '../records/fieldSchemas';
import { personalRecordSchema } from '../records/recordSchemas';
import { getUserScope } from '../records/scopes';
import { isMessageQueued, type Message } from './message';
import type { Thread } from './thread';

/** One per member and thread. Both cursors hold the updatedAt of a message. */
const readReceiptSchema = personalRecordSchema.extend({
  threadId: idSchema,
  deliveredUntil: timestampSchema,
  readUntil: timestampSchema,
});
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

export type MessageStatus = 'waiting' | 'sent' | 'delivered' | 'read';

export function getReadReceiptId(threadId: string, uid: string): string {
  return `${threadId}_${uid}`;
}

/** A message is delivered or read once that is true for each recipient who is still a member. */
export function getMessageStatus(
  message: Message,
  thread: Thread,
  receipts: ReadReceipt[],
): MessageStatus {
  if (isMessageQueued(message)) {
    return 'waiting';
  }
  const recipientIds = thread.memberIds.filter(
    uid => uid !== message.ownerId && message.readScopes.includes(getUserScope(uid)),
  );
  const isCoveredBy = (cursor: 'deliveredUntil' | 'readUntil') =>
    recipientIds.length > 0 &&
    recipientIds.every(uid =>
      receipts.some(receipt => receipt.ownerId === uid && receipt[cursor] >= message.updatedAt),
    );

  if (isCoveredBy('readUntil')) {
    return 'read';
  }
  return isCoveredBy('deliveredUntil') ? 'delivered' : 'sent';
}

export const readReceiptsCollection = defineCollection({
  schema: readReceiptSchema,
  subscriberRoles: ROLES,
  indexedFields: ['threadId'],
});
