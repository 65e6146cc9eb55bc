import { z } from 'zod';
import type { StoredRecord } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';
import type { KeyValueStorage } from '../../platform/storage';
import { parseJson } from '../../utils/parseJson';
import { getRecordIndexKeys } from './cacheKeys';

const idListSchema = z.array(z.string());

export interface IndexedChange {
  collection: CollectionName;
  id: string;
  before: StoredRecord | null;
  after: StoredRecord | null;
}

export class CorruptIndexError extends Error {}

/** The id lists behind views and indexed fields, loaded on demand. */
export class RecordIndexes {
  private readonly idsByKey = new Map<string, ReadonlySet<string>>();

  constructor(private readonly storage: KeyValueStorage) {}

  async getIds(key: string): Promise<string[]> {
    await this.loadIndexes([key]);
    return [...(this.idsByKey.get(key) ?? [])];
  }

  /** Stores the affected indexes and recordEntries in one atomic write. */
  async saveChanges(
    changes: IndexedChange[],
    recordEntries: Record<string, string>,
  ): Promise<void> {
    const edits = changes.flatMap(({ collection, id, before, after }) => {
      const previousKeys = getRecordIndexKeys(collection, before);
      const nextKeys = getRecordIndexKeys(collection, after);
      return [
        ...previousKeys
          .filter(key => !nextKeys.includes(key))
          .map(key => ({ key, id, isListed: false })),
        ...nextKeys
          .filter(key => !previousKeys.includes(key))
          .map(key => ({ key, id, isListed: true })),
      ];
    });
    await this.loadIndexes(edits.map(edit => edit.key));

    const updatedIndexes = new Map<string, Set<string>>();
    for (const { key, id, isListed } of edits) {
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
    if (missingKeys.length === 0) {
      return;
    }
    const textByKey = await this.storage.getMany(missingKeys);
    for (const key of missingKeys) {
      const ids = parseJson(textByKey[key] ?? '[]', idListSchema);
      if (!ids) {
        throw new CorruptIndexError(`Index ${key} is not a JSON array of ids`);
      }
      this.idsByKey.set(key, new Set(ids));
    }
  }
}
