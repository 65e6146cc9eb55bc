import { z } from 'zod';
import { ROLES } from '../account/roles';
import { defineCollection } from '../records/defineCollection';
import { idSchema, timestampSchema } from '../records/fieldSchemas';
import { getWeekPartition } from '../records/partitions';
import { personalRecordSchema } from '../records/recordSchemas';

/** Immutable, so updatedAt is the time at which the server received it; 0 while it is queued. */
const messageSchema = personalRecordSchema.extend({
  threadId: idSchema,
  /** The thread version whose members and keys the boxes cover. The rules reject a stale one. */
  threadVersion: z.number().int(),
  senderKey: z.string(),
  nonce: z.string(),
  ciphertext: z.string(),
  /** The message key, boxed per uid. The rules cannot check a map's values, hence the fallback. */
  boxes: z
    .record(
      z.string(),
      z.object({ recipientKey: z.string(), nonce: z.string(), ciphertext: z.string() }),
    )
    .catch({}),
  fileId: z.string().nullable(),
  /** When the sender pressed Send, by the sender's clock. */
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export function isMessageQueued(message: Message): boolean {
  return message.updatedAt === 0;
}

/** Caps sentAt at the server's time, because the sender's clock can be ahead. */
export function getMessageTime(message: Message): number {
  return isMessageQueued(message) ? message.sentAt : Math.min(message.sentAt, message.updatedAt);
}

/** Returns the messages in the server's order, followed by the queued ones. */
export function sortMessages(messages: readonly Message[]): Message[] {
  const getSortKey = (message: Message) => message.updatedAt || Number.MAX_SAFE_INTEGER;
  return [...messages].sort(
    (first, second) => getSortKey(first) - getSortKey(second) || first.sentAt - second.sentAt,
  );
}

export const messagesCollection = defineCollection({
  schema: messageSchema,
  subscriberRoles: ROLES,
  indexedFields: ['threadId'],
  getPartition: message => getWeekPartition(getMessageTime(message)),
  getFileIds: message => (message.fileId ? [message.fileId] : []),
});
