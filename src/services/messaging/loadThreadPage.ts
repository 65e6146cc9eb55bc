import { getMessageTime, sortMessages, type Message } from '../../../domain/messaging/message';
import { createProvisionalThread } from '../../../domain/messaging/openThread';
import { getMessageStatus } from '../../../domain/messaging/readReceipt';
import { findThreadMember, type Thread } from '../../../domain/messaging/thread';
import { getThreadId, type ThreadSubject } from '../../../domain/messaging/threadSubject';
import { createRecordReader } from '../../../domain/records/RecordReader';
import { Account } from '../account/Account';
import { LocalDatabase } from '../cache/LocalDatabase';
import { getEntryWrites } from '../outbox/outboxEntry';
import {
  getMemberNotices,
  mergeThreadItems,
  type ThreadItem,
  type ThreadNoticeItem,
} from './threadItems';

export interface ThreadPage {
  thread: Thread;
  /** Newest first. */
  items: ThreadItem[];
  hasOlderMessages: boolean;
  /** The updatedAt of the last message from another member, or 0. */
  lastReceivedAt: number;
}

/** Until its first message a thread is not stored, so this predicts it without queuing anything. */
async function loadOrPredictThread(
  { id, database, sync }: Account,
  subject: ThreadSubject,
): Promise<Thread> {
  const reader = createRecordReader(database.getOverlay());
  const actor = await reader.getRecord('profiles', id);
  const thread = await reader.findRecord('threads', getThreadId(subject, id));

  return (
    thread ??
    (
      await createProvisionalThread(
        { ...reader, actor, occurredAt: sync.estimateServerTime() },
        subject,
      )
    ).record
  );
}

async function loadSubjectEvents(
  database: LocalDatabase,
  subject: ThreadSubject,
): Promise<ThreadNoticeItem[]> {
  if ('jobId' in subject) {
    const { timeline = [] } = (await database.findRecord('jobs', subject.jobId)) ?? {};
    return timeline.map(({ type, at }, index) => ({
      type: 'jobEvent',
      id: `event.${index}`,
      time: at,
      event: type,
    }));
  }
  if ('orderId' in subject) {
    const { timeline = [] } = (await database.findRecord('orders', subject.orderId)) ?? {};
    return timeline.map(({ status, at }, index) => ({
      type: 'orderEvent',
      id: `event.${index}`,
      time: at,
      status,
    }));
  }
  return [];
}

function getRejectedMessages({ outbox }: Account, threadId: string): Message[] {
  return outbox.queue
    .getEntries()
    .flatMap(entry => (entry.rejection ? getEntryWrites(entry) : []))
    .filter(write => write.collection === 'messages')
    .map(write => write.record as Message)
    .filter(message => message.threadId === threadId);
}

/** Decrypts the thread's last messageCount messages. Those for another phone's key do not count. */
export async function loadThreadPage(
  account: Account,
  subject: ThreadSubject,
  messageCount: number,
): Promise<ThreadPage> {
  const { database, messenger } = account;
  const thread = await loadOrPredictThread(account, subject);
  const query = { where: { threadId: thread.id } };
  const [storedMessages, receipts, events] = await Promise.all([
    database.queryRecords('messages', query),
    database.queryRecords('readReceipts', query),
    loadSubjectEvents(database, subject),
  ]);
  const rejectedMessages = getRejectedMessages(account, thread.id);
  const messages = sortMessages([...storedMessages, ...rejectedMessages]).reverse();

  async function buildItem(message: Message): Promise<ThreadItem> {
    const content = await messenger.readMessage(message, thread);
    const fields = { id: message.id, time: getMessageTime(message) };
    if (content.type === 'keyMissing') {
      return { ...fields, type: 'keyMissing' };
    }
    if (message.ownerId === account.id) {
      const status = rejectedMessages.includes(message)
        ? 'failed'
        : getMessageStatus(message, thread, receipts);
      return { ...fields, type: 'message', content, status, senderName: null };
    }
    const sender = thread.members.length > 2 ? findThreadMember(thread, message.ownerId) : null;
    return { ...fields, type: 'message', content, status: null, senderName: sender?.name ?? null };
  }

  const messageItems: ThreadItem[] = [];
  let decryptedCount = 0;
  for (const message of messages) {
    if (decryptedCount === messageCount) {
      break;
    }
    const item = await buildItem(message);
    messageItems.push(item);
    decryptedCount += item.type === 'message' ? 1 : 0;
  }

  const hasOlderMessages = messageItems.length < messages.length;
  const startTime = hasOlderMessages ? (messageItems.at(-1)?.time ?? 0) : 0;
  const notices = [...events, ...getMemberNotices(thread, account.id)].filter(
    notice => notice.time >= startTime,
  );
  return {
    thread,
    items: mergeThreadItems(messageItems.reverse(), notices).reverse(),
    hasOlderMessages,
    lastReceivedAt: messages.find(message => message.ownerId !== account.id)?.updatedAt ?? 0,
  };
}
