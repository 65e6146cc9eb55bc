import type { StoredRecord } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';
import type { KeyValueStorage } from '../../platform/storage';
import { Emitter } from '../../utils/Emitter';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { decodeCachedRecord } from './cachedRecordText';
import { getRecordKey } from './cacheKeys';

const READ_BATCH_SIZE = 500;

/** Reads records from storage on demand, and keeps them in memory with a stable identity. */
export class RecordLoader {
  /** Emits a collection in which a stored record is not valid JSON. */
  readonly corruptions = new Emitter<CollectionName>();
  /** null marks an id that storage does not hold. */
  private readonly recordsByCollection = new Map<
    CollectionName,
    Map<string, StoredRecord | null>
  >();
  private readonly loadedCollections = new Set<CollectionName>();

  constructor(private readonly storage: KeyValueStorage) {}

  async loadRecords(collection: CollectionName, ids: string[]): Promise<(StoredRecord | null)[]> {
    const recordsById = this.getRecordMap(collection);
    const missingIds = this.loadedCollections.has(collection)
      ? []
      : ids.filter(id => !recordsById.has(id));

    for (const batch of splitIntoBatches(missingIds, READ_BATCH_SIZE)) {
      const textByKey = await this.storage.getMany(batch.map(id => getRecordKey(collection, id)));
      // A record that was written during the read is newer than the text.
      for (const id of batch.filter(candidate => !recordsById.has(candidate))) {
        recordsById.set(
          id,
          this.parseStoredText(collection, textByKey[getRecordKey(collection, id)]),
        );
      }
    }
    return ids.map(id => recordsById.get(id) ?? null);
  }

  async loadCollection(collection: CollectionName): Promise<StoredRecord[]> {
    if (!this.loadedCollections.has(collection)) {
      const prefix = getRecordKey(collection, '');
      const keys = (await this.storage.getAllKeys()).filter(key => key.startsWith(prefix));
      await this.loadRecords(
        collection,
        keys.map(key => key.slice(prefix.length)),
      );
      this.loadedCollections.add(collection);
    }
    return [...this.getRecordMap(collection).values()].filter(record => record !== null);
  }

  /** Call this after the storage write has succeeded. */
  setRecord(collection: CollectionName, id: string, record: StoredRecord | null): void {
    this.getRecordMap(collection).set(id, record);
  }

  private getRecordMap(collection: CollectionName): Map<string, StoredRecord | null> {
    const recordsById = this.recordsByCollection.get(collection) ?? new Map();
    this.recordsByCollection.set(collection, recordsById);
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
