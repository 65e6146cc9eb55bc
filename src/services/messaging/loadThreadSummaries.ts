import { sortMessages, type Message } from '../../../domain/messaging/message';
import { getReadReceiptId } from '../../../domain/messaging/readReceipt';
import type { Thread } from '../../../domain/messaging/thread';
import type { CollectionName } from '../../../domain/registry/collections';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';

export const THREAD_COLLECTIONS: CollectionName[] = ['threads', 'messages', 'readReceipts'];

export interface ThreadSummary {
  id: string;
  thread: Thread;
  lastMessage: Message;
  /** Oldest first. Empty for a removed member, who can no longer write a receipt. */
  unreadMessages: Message[];
}

async function loadSummary(
  database: LocalDatabase,
  uid: string,
  thread: Thread,
): Promise<ThreadSummary[]> {
  const messages = sortMessages(
    await database.queryRecords('messages', { where: { threadId: thread.id } }),
  );
  const receipt = await database.findRecord('readReceipts', getReadReceiptId(thread.id, uid));
  const readUntil = thread.memberIds.includes(uid) ? (receipt?.readUntil ?? 0) : Infinity;
  const unreadMessages = messages.filter(
    message => message.ownerId !== uid && message.updatedAt > readUntil,
  );
  const lastMessage = messages.at(-1);

  return lastMessage ? [{ id: thread.id, thread, lastMessage, unreadMessages }] : [];
}

/** Returns the threads that have a message, the most recent first. It decrypts nothing. */
export async function loadThreadSummaries(
  database: LocalDatabase,
  uid: string,
): Promise<ThreadSummary[]> {
  const threads = await database.queryRecords('threads');
  const summaries = await Promise.all(threads.map(thread => loadSummary(database, uid, thread)));

  return sortDescending(
    summaries.flat(),
    ({ lastMessage }) => lastMessage.updatedAt || lastMessage.sentAt,
  );
}
