import { getMessageTime, sortMessages, type Message } from '../../../domain/messaging/message';
import { getReadReceiptId } from '../../../domain/messaging/readReceipt';
import type { Thread } from '../../../domain/messaging/thread';
import { getWeekPartition } from '../../../domain/records/partitions';
import type { CollectionName } from '../../../domain/registry/collections';
import { MS_PER_DAY } from '../../../domain/time/kigaliTime';
import { groupByKey } from '../../utils/groupByKey';
import { sortDescending } from '../../utils/sortDescending';
import { Account } from '../account/Account';
import type { Page } from '../cache/Page';

export const THREAD_COLLECTIONS: CollectionName[] = ['threads', 'messages', 'readReceipts'];

const RECENT_DAY_COUNT = 30;

export interface ThreadSummary {
  id: string;
  thread: Thread;
  lastMessage: Message;
  /** Oldest first. Empty for a removed member, who can no longer write a receipt. */
  unreadMessages: Message[];
}

/** Returns a summary per thread that has one of the messages, the most recent first. */
async function summarizeMessages(
  { id: uid, database }: Account,
  messages: Message[],
): Promise<ThreadSummary[]> {
  const messagesByThreadId = groupByKey(sortMessages(messages), message => message.threadId);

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

/** Omits a thread without messages. It decrypts nothing. */
export async function loadThreadSummaries(
  account: Account,
  threadIds: string[],
): Promise<ThreadSummary[]> {
  const messageLists = await Promise.all(
    threadIds.map(threadId => account.database.queryRecords('messages', { where: { threadId } })),
  );
  return summarizeMessages(account, messageLists.flat());
}

/** Summarises the threadCount threads with the latest messages. */
export async function loadThreadSummaryPage(
  account: Account,
  threadCount: number,
): Promise<Page<ThreadSummary>> {
  let messagePage: Page<Message> = { items: [], hasMore: true };
  let threadIds: string[] = [];
  while (messagePage.hasMore && threadIds.length < threadCount) {
    messagePage = await account.database.queryPage('messages', {
      minCount: 2 * messagePage.items.length + threadCount,
      order: 'descending',
    });
    const messages = sortDescending(messagePage.items, getMessageTime);
    threadIds = [...new Set(messages.map(message => message.threadId))];
  }
  return {
    items: await loadThreadSummaries(account, threadIds.slice(0, threadCount)),
    hasMore: messagePage.hasMore || threadIds.length > threadCount,
  };
}

/** Reads about RECENT_DAY_COUNT days of messages, so that start-up does not grow with history. */
export async function loadRecentThreadSummaries(account: Account): Promise<ThreadSummary[]> {
  const startTime = account.sync.estimateServerTime() - RECENT_DAY_COUNT * MS_PER_DAY;
  const messages = await account.database.queryFromPartition(
    'messages',
    getWeekPartition(startTime),
  );
  return summarizeMessages(account, messages);
}
