import { z } from 'zod';
import { isLiveRecord } from '../../../domain/records/parseRecord';
import type { StoredRecord } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';
import { splitIntoBatches } from '../../../domain/splitIntoBatches';
import type { KeyValueStorage } from '../../platform/storage';
import { parseJson } from '../../utils/parseJson';
import { getPartitionListKey, getRecordIndexKeys, READ_BATCH_SIZE } from './cacheKeys';
import { getRecordPartition } from './recordQuery';

const idListSchema = z.array(z.string());

export interface IndexedChange {
  collection: CollectionName;
  id: string;
  before: StoredRecord | null;
  after: StoredRecord | null;
}

export class CorruptIndexError extends Error {}

function getIndexEdits({ collection, id, before, after }: IndexedChange) {
  const previousKeys = getRecordIndexKeys(collection, before);
  const nextKeys = getRecordIndexKeys(collection, after);
  const removedKeys = previousKeys.filter(key => !nextKeys.includes(key));
  const addedKeys = nextKeys.filter(key => !previousKeys.includes(key));
  // A partition stays listed when it becomes empty.
  const partitions = isLiveRecord(after) ? [getRecordPartition(collection, after)] : [];

  return [
    ...removedKeys.map(key => ({ key, id, isListed: false })),
    ...addedKeys.map(key => ({ key, id, isListed: true })),
    ...partitions.map(name => ({ key: getPartitionListKey(collection), id: name, isListed: true })),
  ];
}

/** The id lists behind partitions, views and indexed fields, loaded on demand. */
export class RecordIndexes {
  private readonly idsByKey = new Map<string, ReadonlySet<string>>();

  constructor(private readonly storage: KeyValueStorage) {}

  async loadIdsByKey(keys: string[]): Promise<Map<string, string[]>> {
    await this.loadIndexes(keys);
    return new Map(keys.map(key => [key, [...(this.idsByKey.get(key) ?? [])]]));
  }

  /** Stores the affected indexes and recordEntries in one atomic write. */
  async saveChanges(
    changes: IndexedChange[],
    recordEntries: Record<string, string>,
  ): Promise<void> {
    const edits = changes.flatMap(getIndexEdits);
    await this.loadIndexes(edits.map(edit => edit.key));

    const updatedIndexes = new Map<string, Set<string>>();
    for (const { key, id, isListed } of edits) {
      if ((updatedIndexes.get(key) ?? this.idsByKey.get(key))?.has(id) === isListed) {
        continue;
      }
      const ids = updatedIndexes.get(key) ?? new Set(this.idsByKey.get(key));
      updatedIndexes.set(key, ids);
      if (isListed) {
        ids.add(id);
      } else {
        ids.delete(id);
      }
    }

    const entries = { ...recordEntries };
    for (const [key, ids] of updatedIndexes) {
      entries[key] = JSON.stringify([...ids]);
    }
    await this.storage.setMany(entries);
    updatedIndexes.forEach((ids, key) => this.idsByKey.set(key, ids));
  }

  clearMemory(): void {
    this.idsByKey.clear();
  }

  private async loadIndexes(keys: string[]): Promise<void> {
    const missingKeys = [...new Set(keys)].filter(key => !this.idsByKey.has(key));
    for (const batch of splitIntoBatches(missingKeys, READ_BATCH_SIZE)) {
      const textByKey = await this.storage.getMany(batch);
      for (const key of batch) {
        const ids = parseJson(textByKey[key] ?? '[]', idListSchema);
        if (!ids) {
          throw new CorruptIndexError(`Index ${key} is not a JSON array of ids`);
        }
        this.idsByKey.set(key, new Set(ids));
      }
    }
  }
}
