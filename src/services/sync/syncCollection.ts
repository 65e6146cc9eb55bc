import type { RecordWrite } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';
import { MS_PER_MINUTE } from '../../../domain/time/kigaliTime';
import { RecordCache } from '../cache/RecordCache';
import { SubscriptionGroup } from './SubscriptionGroup';
import { SyncState, type SyncCursor } from './SyncState';
import type { ChangeFeed } from './transports';

/** updatedAt is the request time, so a write can commit after a later one. */
export const CURSOR_OVERLAP_MS = 5 * MS_PER_MINUTE;

interface CollectionSyncOptions {
  collection: CollectionName;
  scopes: string[];
  /** Fetched before any query of this connection. */
  serverTime: number;
  feed: ChangeFeed;
  cache: RecordCache;
  state: SyncState;
  subscriptions: SubscriptionGroup;
  onPageStored(recordCount: number): void;
  onError(error: unknown): void;
}

/** Downloads, page by page, the scopes that the collection's cursor does not cover. */
async function downloadNewScopes(options: CollectionSyncOptions): Promise<SyncCursor> {
  const { collection, scopes, serverTime, feed, cache, state, subscriptions } = options;
  const cursor = state.getCursor(collection);
  const newScopes = scopes.filter(scope => !cursor?.scopes.includes(scope));

  if (newScopes.length > 0) {
    await feed.fetchAllRecords(collection, newScopes, async writes => {
      if (subscriptions.isClosed) {
        throw new Error(`Download of ${collection} was cancelled`);
      }
      await cache.mergeRecords(writes);
      options.onPageStored(writes.length);
    });
  }
  return { time: cursor && cursor.scopes.length > 0 ? cursor.time : serverTime, scopes };
}

/** Resolves once the cache is up to date. The listener continues until subscriptions closes. */
export async function syncCollection(options: CollectionSyncOptions): Promise<void> {
  const { collection, scopes, serverTime, feed, cache, state, subscriptions, onError } = options;
  const cursor = await downloadNewScopes(options);

  return new Promise(resolve => {
    let pendingWrites = Promise.resolve();
    let hasAdvancedCursor = false;

    async function storeChanges(writes: RecordWrite[], isUpToDate: boolean): Promise<void> {
      if (subscriptions.isClosed) {
        return;
      }
      await cache.mergeRecords(writes);
      if (isUpToDate && !hasAdvancedCursor && !subscriptions.isClosed) {
        hasAdvancedCursor = true;
        await state.saveCursor(collection, { time: serverTime, scopes });
        resolve();
      }
    }

    const query = { collection, scopes, updatedAfter: cursor.time - CURSOR_OVERLAP_MS };
    subscriptions.addSubscription(
      feed.subscribeToChanges(
        query,
        (writes, isUpToDate) => {
          pendingWrites = pendingWrites.then(() => storeChanges(writes, isUpToDate)).catch(onError);
        },
        onError,
      ),
    );
  });
}
