import { isLiveRecord, parseRecord } from '../../../domain/records/parseRecord';
import type { RecordWrite, StoredRecord } from '../../../domain/records/recordWrites';
import { canReadRecord } from '../../../domain/records/scopes';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
  type ViewOf,
} from '../../../domain/registry/collections';
import { splitIntoBatches } from '../../../domain/splitIntoBatches';
import type { KeyValueStorage } from '../../platform/storage';
import { createBatchedLoader } from '../../utils/createBatchedLoader';
import { Emitter } from '../../utils/Emitter';
import { Mutex } from '../../utils/Mutex';
import { encodeCachedRecord } from './cachedRecordText';
import {
  findQueryIndexKey,
  getIndexKey,
  getIndexSignature,
  getPartitionKey,
  getPartitionListKey,
  getRecordKey,
  INDEX_KEY_PREFIX,
  READ_BATCH_SIZE,
} from './cacheKeys';
import { CorruptIndexError, RecordIndexes, type IndexedChange } from './RecordIndexes';
import { RecordLoader } from './RecordLoader';
import { matchesQuery, type RecordQuery } from './recordQuery';

const FORMAT_VERSION = 1;
const FORMAT_KEY = 'format';
/** Small enough that a batch's records and indexes stay under the 999-key limit of setMany. */
const WRITE_BATCH_SIZE = 100;

/** The records that the server has confirmed, one storage key each. */
export class RecordCache {
  readonly changes = new Emitter<CollectionName[]>();
  readonly corruptions: Emitter<CollectionName>;
  private readonly loader: RecordLoader;
  private readonly indexes: RecordIndexes;
  private readonly mutex = new Mutex();
  private readonly loadIndexesBatched = createBatchedLoader((keys: string[]) =>
    this.runWithIndexes(() => this.indexes.loadIdsByKey(keys)),
  );
  private isClosed = false;

  constructor(private readonly storage: KeyValueStorage) {
    this.loader = new RecordLoader(storage);
    this.indexes = new RecordIndexes(storage);
    this.corruptions = this.loader.corruptions;
  }

  async open(): Promise<void> {
    if ((await this.storage.getItem(FORMAT_KEY)) !== getFormatText()) {
      await this.rebuildIndexes();
    }
  }

  /** Waits for writes in progress, and ignores later ones. */
  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.isClosed = true;
    });
  }

  loadRecords<Name extends CollectionName>(collection: Name, ids: string[]) {
    return this.loader.loadRecords(collection, ids) as Promise<(StoredRecord<Name> | null)[]>;
  }

  async queryRecords<Name extends CollectionName>(
    collection: Name,
    query: RecordQuery<Name>,
  ): Promise<RecordOf<Name>[]> {
    const indexKey = findQueryIndexKey(collection, query);
    const ids = await (indexKey ? this.loadIds(indexKey) : this.loadAllIds(collection));

    return (await this.loadRecords(collection, ids))
      .filter(isLiveRecord<RecordOf<Name>>)
      .filter(record => matchesQuery(collection, record, query));
  }

  /** Passes the whole collection to handleBatch in batches, without keeping it in memory. */
  async streamRecords(
    collection: CollectionName,
    handleBatch: (records: StoredRecord[]) => Promise<void>,
  ): Promise<void> {
    for (const ids of splitIntoBatches(await this.loadAllIds(collection), READ_BATCH_SIZE)) {
      const records = await this.loader.readWithoutCaching(collection, ids);
      await handleBatch(records.filter(record => record !== null));
    }
  }

  listViewIds<Name extends CollectionName>(
    collection: Name,
    view: ViewOf<Name>,
  ): Promise<string[]> {
    return this.loadIds(getIndexKey(collection, view));
  }

  /** The result is unordered. */
  listPartitions(collection: CollectionName): Promise<string[]> {
    return this.loadIds(getPartitionListKey(collection));
  }

  /** Stores each record whose version is higher than the stored one. */
  async mergeRecords(writes: RecordWrite[]): Promise<void> {
    for (const batch of splitIntoBatches(writes, WRITE_BATCH_SIZE)) {
      await this.runWithIndexes(() => this.mergeBatch(batch));
    }
  }

  /** Removes the records that grantedScopes does not cover. */
  purgeRecords(grantedScopes: string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // Without the format key, the next start rebuilds the indexes if this purge is interrupted.
      await this.storage.removeItem(FORMAT_KEY);
      const keys = await this.storage.getAllKeys();
      for (const collection of COLLECTION_NAMES) {
        const records = await this.loader.scanCollection(collection, keys);
        const ids = records
          .filter(record => !canReadRecord(grantedScopes, record))
          .map(record => record.id);
        await this.removeKeys(ids.map(id => getRecordKey(collection, id)));
        ids.forEach(id => this.loader.setRecord(collection, id, null));
      }
      await this.rebuildIndexes();
      this.changes.emit(COLLECTION_NAMES);
    });
  }

  private async loadIds(indexKey: string): Promise<string[]> {
    return (await this.loadIndexesBatched([indexKey])).get(indexKey) ?? [];
  }

  /** Holds the mutex throughout, because a write can move a record to another partition. */
  private loadAllIds(collection: CollectionName): Promise<string[]> {
    return this.runWithIndexes(async () => {
      const [partitions = []] = (
        await this.indexes.loadIdsByKey([getPartitionListKey(collection)])
      ).values();
      const keys = partitions.map(partition => getPartitionKey(collection, partition));
      return [...(await this.indexes.loadIdsByKey(keys)).values()].flat();
    });
  }

  private async mergeBatch(writes: RecordWrite[]): Promise<void> {
    const changesByKey = new Map<string, IndexedChange>();
    const recordEntries: Record<string, string> = {};

    for (const collection of new Set(writes.map(write => write.collection))) {
      // In ascending version order, so that the newest copy of a repeated record wins.
      const records = writes
        .filter(write => write.collection === collection)
        .map(write => write.record)
        .sort((first, second) => first.version - second.version);
      const storedRecords = await this.loader.loadRecords(
        collection,
        records.map(record => record.id),
      );
      records.forEach((record, index) => {
        const before = storedRecords[index] ?? null;
        if (record.version > (before?.version ?? 0)) {
          const key = getRecordKey(collection, record.id);
          const after = parseRecord(collection, record);
          recordEntries[key] = encodeCachedRecord({ collection, record }, after);
          changesByKey.set(key, {
            collection,
            id: record.id,
            before,
            after,
          });
        }
      });
    }
    if (changesByKey.size === 0 || this.isClosed) {
      return;
    }

    const changes = [...changesByKey.values()];
    await this.indexes.saveChanges(changes, recordEntries);
    changes.forEach(change => this.loader.setRecord(change.collection, change.id, change.after));
    this.changes.emit([...new Set(changes.map(change => change.collection))]);
  }

  private runWithIndexes<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        return await operation();
      } catch (error) {
        if (!(error instanceof CorruptIndexError)) {
          throw error;
        }
        await this.rebuildIndexes();
        return operation();
      }
    });
  }

  private async rebuildIndexes(): Promise<void> {
    const keys = await this.storage.getAllKeys();
    await this.removeKeys([FORMAT_KEY, ...keys.filter(key => key.startsWith(INDEX_KEY_PREFIX))]);
    this.indexes.clearMemory();

    for (const collection of COLLECTION_NAMES) {
      const records = await this.loader.scanCollection(collection, keys);
      for (const batch of splitIntoBatches(records, WRITE_BATCH_SIZE)) {
        await this.indexes.saveChanges(
          batch.map(record => ({ collection, id: record.id, before: null, after: record })),
          {},
        );
      }
    }
    await this.storage.setItem(FORMAT_KEY, getFormatText());
  }

  private async removeKeys(keys: string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys, WRITE_BATCH_SIZE)) {
      await this.storage.removeMany(batch);
    }
  }
}

function getFormatText(): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, indexSignature: getIndexSignature() });
}
