import type { StoredRecord } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';
import { splitIntoBatches } from '../../../domain/splitIntoBatches';
import type { KeyValueStorage } from '../../platform/storage';
import { createBatchedLoader } from '../../utils/createBatchedLoader';
import { Emitter } from '../../utils/Emitter';
import { decodeCachedRecord } from './cachedRecordText';
import { getRecordKey, READ_BATCH_SIZE } from './cacheKeys';

interface RecordAddress {
  collection: CollectionName;
  id: string;
  key: string;
}

/** Reads records from storage on demand, and keeps them in memory with a stable identity. */
export class RecordLoader {
  /** Emits a collection in which a stored record is not valid JSON. */
  readonly corruptions = new Emitter<CollectionName>();
  /** null marks an id that storage does not hold. */
  private readonly recordsByCollection = new Map<
    CollectionName,
    Map<string, StoredRecord | null>
  >();
  private readonly readBatched = createBatchedLoader((addresses: RecordAddress[]) =>
    this.readRecords(addresses),
  );

  constructor(private readonly storage: KeyValueStorage) {}

  async loadRecords(collection: CollectionName, ids: string[]): Promise<(StoredRecord | null)[]> {
    const recordsById = this.getRecordMap(collection);
    const missingIds = ids.filter(id => !recordsById.has(id));
    if (missingIds.length > 0) {
      await this.readBatched(
        missingIds.map(id => ({ collection, id, key: getRecordKey(collection, id) })),
      );
    }
    return ids.map(id => recordsById.get(id) ?? null);
  }

  /** Loads the collection's records among storageKeys, tombstones included, without an index. */
  async scanCollection(collection: CollectionName, storageKeys: string[]): Promise<StoredRecord[]> {
    const prefix = getRecordKey(collection, '');
    const ids = storageKeys
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
    return (await this.loadRecords(collection, ids)).filter(record => record !== null);
  }

  /** Reads at most READ_BATCH_SIZE records, and does not keep them in memory. */
  async readWithoutCaching(
    collection: CollectionName,
    ids: string[],
  ): Promise<(StoredRecord | null)[]> {
    const textByKey = await this.storage.getMany(ids.map(id => getRecordKey(collection, id)));
    return Object.values(textByKey).map(text => this.parseStoredText(collection, text));
  }

  /** Call this after the storage write has succeeded. */
  setRecord(collection: CollectionName, id: string, record: StoredRecord | null): void {
    this.getRecordMap(collection).set(id, record);
  }

  private async readRecords(addresses: RecordAddress[]): Promise<void> {
    for (const batch of splitIntoBatches(addresses, READ_BATCH_SIZE)) {
      const textByKey = await this.storage.getMany(batch.map(({ key }) => key));
      for (const { collection, id, key } of batch) {
        const recordsById = this.getRecordMap(collection);
        // A record that was written during the read is newer than the text.
        if (!recordsById.has(id)) {
          recordsById.set(id, this.parseStoredText(collection, textByKey[key]));
        }
      }
    }
  }

  private getRecordMap(collection: CollectionName): Map<string, StoredRecord | null> {
    let recordsById = this.recordsByCollection.get(collection);
    if (!recordsById) {
      recordsById = new Map();
      this.recordsByCollection.set(collection, recordsById);
    }
    return recordsById;
  }

  private parseStoredText(
    collection: CollectionName,
    text: string | null | undefined,
  ): StoredRecord | null {
    if (text === null || text === undefined) {
      return null;
    }
    try {
      return decodeCachedRecord(collection, text);
    } catch {
      this.corruptions.emit(collection);
      return null;
    }
  }
}
