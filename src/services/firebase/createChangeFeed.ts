import * as realtime from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import type { ChangeFeed } from '../sync/transports';
import { decodeDocument } from './decodeDocument';
import { ServerConnection } from './ServerConnection';

const PAGE_SIZE = 200;
/** A listener blocks the thread for milliseconds per record, so larger changes are fetched in pages. */
const LISTENER_RECORD_COUNT = 20;
const HALF_MICROSECOND_MS = 0.0005;

/** updatedAt has microseconds, which its value in milliseconds only approximates. */
function toRangeBound(time: number): lite.Timestamp {
  return lite.Timestamp.fromMillis(time + HALF_MICROSECOND_MS);
}

export function createChangeFeed(connection: ServerConnection): ChangeFeed {
  const { realtimeFirestore, liteFirestore } = connection.firebase;

  return {
    resetConnection() {
      // After an outage the SDK's own backoff delays listeners by tens of seconds.
      return connection.sendRequest(async () => {
        await realtime.disableNetwork(realtimeFirestore);
        await realtime.enableNetwork(realtimeFirestore);
      });
    },

    fetchServerTime: () => connection.callFunction('getServerTime', null),

    async fetchPages({ collection, scopes, updatedAfter, updatedUntil }, handlePage) {
      const firstPageQuery = lite.query(
        lite.collection(liteFirestore, collection),
        lite.where('readScopes', 'array-contains-any', scopes),
        lite.where('updatedAt', '>', toRangeBound(updatedAfter)),
        ...(updatedUntil ? [lite.where('updatedAt', '<=', toRangeBound(updatedUntil))] : []),
        lite.orderBy('updatedAt', 'desc'),
        lite.limit(PAGE_SIZE),
      );
      let pageQuery: lite.Query | null = firstPageQuery;
      while (pageQuery) {
        const currentQuery: lite.Query = pageQuery;
        const { docs } = await connection.sendRequest(() => lite.getDocs(currentQuery));
        await handlePage(docs.map(document => decodeDocument(collection, document.data())));
        // A snapshot cursor orders by updatedAt and then by document id.
        pageQuery =
          docs.length === PAGE_SIZE
            ? lite.query(firstPageQuery, lite.startAfter(docs.at(-1)))
            : null;
      }
    },

    subscribeToProfile(onProfile, onError) {
      const reference = realtime.doc(realtimeFirestore, 'profiles', connection.accountId);
      return realtime.onSnapshot(
        reference,
        { includeMetadataChanges: true },
        snapshot => {
          // Offline, a new listener delivers an empty cached snapshot, which is not a deletion.
          if (!snapshot.metadata.fromCache) {
            const data = snapshot.data();
            onProfile(data ? decodeDocument('profiles', data) : null);
          }
        },
        onError,
      );
    },

    subscribeToChanges({ collection, scopes, updatedAfter }, onSnapshot, onError) {
      const deltaQuery = realtime.query(
        realtime.collection(realtimeFirestore, collection),
        realtime.where('readScopes', 'array-contains-any', scopes),
        realtime.where('updatedAt', '>', realtime.Timestamp.fromMillis(updatedAfter)),
        realtime.orderBy('updatedAt', 'desc'),
        realtime.limit(LISTENER_RECORD_COUNT),
      );
      return realtime.onSnapshot(
        deltaQuery,
        { includeMetadataChanges: true },
        snapshot => {
          const changes = snapshot.docChanges().filter(change => change.type !== 'removed');
          const isFull = snapshot.size === LISTENER_RECORD_COUNT;
          onSnapshot({
            writes: changes.map(change => decodeDocument(collection, change.doc.data())),
            isUpToDate: !snapshot.metadata.fromCache,
            truncatedAt: isFull ? snapshot.docs.at(-1)!.get('updatedAt').toMillis() : null,
          });
        },
        onError,
      );
    },
  };
}
