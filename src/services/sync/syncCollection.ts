import type { CollectionName } from '../../../domain/registry/collections';
import { MS_PER_MINUTE } from '../../../domain/time/kigaliTime';
import { RecordCache } from '../cache/RecordCache';
import { SubscriptionGroup } from './SubscriptionGroup';
import { SyncState, type SyncCursor } from './SyncState';
import type { ChangeFeed, DeltaSnapshot, RangeQuery } from './transports';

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

function downloadPages(
  { feed, cache, subscriptions, onPageStored }: CollectionSyncOptions,
  query: RangeQuery,
): Promise<void> {
  return feed.fetchPages(query, async writes => {
    if (subscriptions.isClosed) {
      throw new Error(`Download of ${query.collection} was cancelled`);
    }
    await cache.mergeRecords(writes);
    onPageStored(writes.length);
  });
}

/** Downloads the scopes that the collection's cursor does not cover. */
async function downloadNewScopes(options: CollectionSyncOptions): Promise<SyncCursor> {
  const { collection, scopes, serverTime, state } = options;
  const cursor = state.getCursor(collection);
  const newScopes = scopes.filter(scope => !cursor?.scopes.includes(scope));

  if (newScopes.length > 0) {
    await downloadPages(options, { collection, scopes: newScopes, updatedAfter: 0 });
  }
  return { time: cursor && cursor.scopes.length > 0 ? cursor.time : serverTime, scopes };
}

/** Returns a function that stores each snapshot, and downloads the changes that it was too small to hold. */
function createSnapshotWriter(options: CollectionSyncOptions, query: RangeQuery) {
  let newestTime = query.updatedAfter;
  let completeUntil = query.updatedAfter;

  return async function writeSnapshot({ writes, isUpToDate, truncatedAt }: DeltaSnapshot) {
    await options.cache.mergeRecords(writes);
    newestTime = Math.max(newestTime, ...writes.map(({ record }) => record.updatedAt));
    if (!isUpToDate) {
      return;
    }
    if (truncatedAt !== null && truncatedAt > completeUntil) {
      await downloadPages(options, {
        ...query,
        updatedAfter: completeUntil,
        updatedUntil: truncatedAt,
      });
    }
    completeUntil = newestTime;
  };
}

/** Resolves once the cache is up to date. The listener continues until subscriptions closes. */
export async function syncCollection(options: CollectionSyncOptions): Promise<void> {
  const { collection, scopes, serverTime, feed, state, subscriptions, onError } = options;
  const cursor = await downloadNewScopes(options);
  const query = { collection, scopes, updatedAfter: cursor.time - CURSOR_OVERLAP_MS };
  const writeSnapshot = createSnapshotWriter(options, query);

  return new Promise(resolve => {
    let pendingWrites = Promise.resolve();
    let hasAdvancedCursor = false;

    async function handleSnapshot(snapshot: DeltaSnapshot): Promise<void> {
      if (subscriptions.isClosed) {
        return;
      }
      await writeSnapshot(snapshot);
      if (snapshot.isUpToDate && !hasAdvancedCursor && !subscriptions.isClosed) {
        hasAdvancedCursor = true;
        await state.saveCursor(collection, { time: serverTime, scopes });
        resolve();
      }
    }

    subscriptions.addSubscription(
      feed.subscribeToChanges(
        query,
        snapshot => {
          pendingWrites = pendingWrites.then(() => handleSnapshot(snapshot)).catch(onError);
        },
        onError,
      ),
    );
  });
}
