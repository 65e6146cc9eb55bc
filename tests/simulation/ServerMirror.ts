import '../support/connectAdminSdk';
import { parseRecord } from '../../domain/records/parseRecord';
import { canReadRecord } from '../../domain/records/scopes';
import { getDatabase } from '../../functions/src/database/getDatabase';
import { decodeDocument } from '../../src/services/firebase/decodeDocument';
import { sortDescending } from '../../src/utils/sortDescending';

export const SIMULATED_COLLECTIONS = [
  'profiles',
  'businesses',
  'vehicles',
  'jobs',
  'quotes',
  'invoices',
  'payments',
  'parts',
  'stockMovements',
];

/** Small, so that most downloads overflow the listener. */
const LISTENER_RECORD_COUNT = 3;

/** An in-memory copy of the server's records, which serves delta queries on demand rather than live. */
export class ServerMirror {
  writesByPath = new Map();
  isStale = true;
  refreshedAt = new Date(0);

  constructor(scopes) {
    this.scopes = scopes;
  }

  async refresh() {
    if (!this.isStale) {
      return;
    }
    this.isStale = false;
    const updatedAfter = this.refreshedAt;
    this.refreshedAt = new Date(Date.now() - 1);
    await Promise.all(
      SIMULATED_COLLECTIONS.map(async collection => {
        const snapshot = await getDatabase()
          .collection(collection)
          .where('readScopes', 'array-contains-any', this.scopes)
          .where('updatedAt', '>', updatedAfter)
          .get();
        snapshot.forEach(document =>
          this.writesByPath.set(document.ref.path, decodeDocument(collection, document.data())),
        );
      }),
    );
  }

  findWrites(collection, scopes = this.scopes, updatedAfter = 0) {
    return [...this.writesByPath.values()].filter(
      write =>
        write.collection === collection &&
        canReadRecord(scopes, write.record) &&
        write.record.updatedAt > updatedAfter,
    );
  }

  findRecords(collection, scopes) {
    return this.findWrites(collection, scopes).map(write => parseRecord(collection, write.record));
  }

  fetchPages({ collection, scopes, updatedAfter, updatedUntil = Infinity }, handlePage) {
    const writes = this.findWrites(collection, scopes, updatedAfter);
    return handlePage(writes.filter(({ record }) => record.updatedAt <= updatedUntil));
  }

  subscribeToChanges({ collection, scopes, updatedAfter }, onSnapshot) {
    const writes = sortDescending(
      this.findWrites(collection, scopes, updatedAfter),
      ({ record }) => record.updatedAt,
    ).slice(0, LISTENER_RECORD_COUNT);
    const truncatedAt = writes[LISTENER_RECORD_COUNT - 1]?.record.updatedAt ?? null;
    onSnapshot({ writes, isUpToDate: true, truncatedAt });
    return () => undefined;
  }
}
