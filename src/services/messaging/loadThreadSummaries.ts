import { getMessagePartition, sortMessages, type Message } from '../../../domain/messaging/message';
import { getReadReceiptId } from '../../../domain/messaging/readReceipt';
import type { Thread } from '../../../domain/messaging/thread';
import type { CollectionName } from '../../../domain/registry/collections';
import { toKigaliMoment } from '../../../domain/time/kigaliTime';
import { sortDescending } from '../../utils/sortDescending';
import { Account } from '../account/Account';
import { LocalDatabase } from '../cache/LocalDatabase';

export const THREAD_COLLECTIONS: CollectionName[] = ['threads', 'messages', 'readReceipts'];

export interface ThreadSummary {
  id: string;
  thread: Thread;
  lastMessage: Message;
  /** Oldest first. Empty for a removed member, who can no longer write a receipt. */
  unreadMessages: Message[];
}

/** Returns a summary per thread that has one of the messages, the most recent first. */
async function summarizeMessages(
  database: LocalDatabase,
  uid: string,
  messages: Message[],
): Promise<ThreadSummary[]> {
  const messagesByThreadId = new Map<string, Message[]>();
  for (const message of sortMessages(messages)) {
    const threadMessages = messagesByThreadId.get(message.threadId) ?? [];
    threadMessages.push(message);
    messagesByThreadId.set(message.threadId, threadMessages);
  }

  const summaries = await Promise.all(
    [...messagesByThreadId].map(async ([id, threadMessages]) => {
      const thread = await database.findRecord('threads', id);
      const receipt = await database.findRecord('readReceipts', getReadReceiptId(id, uid));
      const readUntil = thread?.memberIds.includes(uid) ? (receipt?.readUntil ?? 0) : Infinity;
      const unreadMessages = threadMessages.filter(
        message => message.ownerId !== uid && message.updatedAt > readUntil,
      );
      const lastMessage = threadMessages.at(-1);
      return thread && lastMessage ? [{ id, thread, lastMessage, unreadMessages }] : [];
    }),
  );
  return sortDescending(
    summaries.flat(),
    ({ lastMessage }) => lastMessage.updatedAt || lastMessage.sentAt,
  );
}

/** Summarises every thread that has a message. It decrypts nothing. */
export async function loadThreadSummaries(
  database: LocalDatabase,
  uid: string,
): Promise<ThreadSummary[]> {
  return summarizeMessages(database, uid, await database.queryRecords('messages'));
}

/** Reads this month's and last month's messages only, so that start-up does not grow with history. */
export async function loadRecentThreadSummaries({
  id,
  database,
  sync,
}: Account): Promise<ThreadSummary[]> {
  const monthStart = toKigaliMoment(sync.estimateServerTime()).startOf('month').valueOf();
  const messages = await Promise.all(
    [monthStart - 1, monthStart].map(time =>
      database.queryRecords('messages', { partition: getMessagePartition(time) }),
    ),
  );
  return summarizeMessages(database, id, messages.flat());
}
