import { z } from 'zod';
import { findThreadMember } from '../../../domain/messaging/thread';
import type { PushMessage } from '../../platform/push';
import { parseJson } from '../../utils/parseJson';
import { sortDescending } from '../../utils/sortDescending';
import { Account } from '../account/Account';
import { loadRecentThreadSummaries } from '../messaging/loadThreadSummaries';
import { QueueWorker } from '../sync/QueueWorker';
import { SubscriptionGroup } from '../sync/SubscriptionGroup';
import { loadInbox } from './loadInbox';

/** After a long time offline, the inbox holds the rest. */
const MAX_BURST_COUNT = 5;

interface FeedEvent extends PushMessage {
  updatedAt: number;
}

/** One event per thread, so that a later message replaces the thread's notification. */
async function loadMessageEvents(account: Account): Promise<FeedEvent[]> {
  const summaries = await loadRecentThreadSummaries(account);

  return summaries.flatMap(({ thread, unreadMessages }) =>
    unreadMessages.slice(-1).map(({ ownerId, updatedAt }) => ({
      id: thread.id,
      type: 'message_received',
      parameters: { senderName: findThreadMember(thread, ownerId)?.name ?? '' },
      subjectCollection: 'threads',
      subjectId: thread.id,
      updatedAt,
    })),
  );
}

/**
 * Calls listener once for each unread notification and message that is newer than the first sync.
 * Returns the unsubscribe function.
 */
export function subscribeToPushFeed(
  account: Account,
  listener: (message: PushMessage) => void,
): () => void {
  const { database, device, queryCache, sync } = account;
  const subscriptions = new SubscriptionGroup();

  async function emitNewEvents(
    cursorKey: string,
    events: FeedEvent[],
    syncedAt: number,
  ): Promise<void> {
    const storedCursor = parseJson(await queryCache.getItem(cursorKey), z.number());
    const cursor = storedCursor ?? syncedAt;
    const newEvents = sortDescending(
      events.filter(event => event.updatedAt > cursor),
      event => event.updatedAt,
    );
    const nextCursor = newEvents[0]?.updatedAt ?? cursor;

    if (nextCursor !== storedCursor && !subscriptions.isClosed) {
      newEvents
        .slice(0, MAX_BURST_COUNT)
        .reverse()
        .forEach(event => listener(event));
      await queryCache.setItem(cursorKey, JSON.stringify(nextCursor));
    }
  }

  const worker = new QueueWorker(async () => {
    const { lastSyncedAt } = sync.state.values.getValue();
    if (lastSyncedAt !== null && sync.downloadStatus.getValue().phase === 'upToDate') {
      const notifications = (await loadInbox(database)).filter(({ readAt }) => readAt === null);
      await emitNewEvents('notificationCursor', notifications, lastSyncedAt);
      await emitNewEvents('messageCursor', await loadMessageEvents(account), lastSyncedAt);
    }
    return 'idle';
  }, device.reportError);

  subscriptions.addSubscription(() => worker.stop());
  subscriptions.addSubscription(sync.downloadStatus.subscribe(() => worker.requestRun()));
  subscriptions.addSubscription(
    database.cache.changes.subscribe(collections => {
      if (collections.some(name => ['notifications', 'messages', 'threads'].includes(name))) {
        worker.requestRun();
      }
    }),
  );
  worker.start();
  return () => subscriptions.close();
}
