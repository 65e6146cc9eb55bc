import * as realtime from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import type { ChangeFeed } from '../sync/transports';
import { decodeDocument } from './decodeDocument';
import { ServerConnection } from './ServerConnection';

const PAGE_SIZE = 200;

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

    async fetchAllRecords(collection, scopes, handlePage) {
      const firstPageQuery = lite.query(
        lite.collection(liteFirestore, collection),
        lite.where('readScopes', 'array-contains-any', scopes),
        lite.orderBy('updatedAt'),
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

    subscribeToChanges({ collection, scopes, updatedAfter }, onChanges, onError) {
      const deltaQuery = realtime.query(
        realtime.collection(realtimeFirestore, collection),
        realtime.where('readScopes', 'array-contains-any', scopes),
        realtime.where('updatedAt', '>', realtime.Timestamp.fromMillis(updatedAfter)),
        realtime.orderBy('updatedAt'),
      );
      return realtime.onSnapshot(
        deltaQuery,
        { includeMetadataChanges: true },
        snapshot => {
          const changes = snapshot.docChanges().filter(change => change.type !== 'removed');
          onChanges(
            changes.map(change => decodeDocument(collection, change.doc.data())),
            !snapshot.metadata.fromCache,
          );
        },
        onError,
      );
    },
  };
}
