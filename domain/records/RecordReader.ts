import { CommandError } from '../commands/CommandError';
import type { CollectionName, RecordOf, ViewOf } from '../registry/collections';
import { isLiveRecord } from './parseRecord';
import type { StoredRecord } from './recordWrites';

/** Equality conditions on top-level fields with primitive values. */
export type RecordFilter<Name extends CollectionName> = Partial<RecordOf<Name>>;

/** Reads records that are not deleted. */
export interface RecordReader {
  /** Throws CommandError record_not_found or record_deleted. */
  getRecord<Name extends CollectionName>(collection: Name, id: string): Promise<RecordOf<Name>>;
  findRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name> | null>;
  /** view must contain every match. It lets a phone skip the rest of the collection. */
  findRecords<Name extends CollectionName>(
    collection: Name,
    filter: RecordFilter<Name>,
    view?: ViewOf<Name>,
  ): Promise<RecordOf<Name>[]>;
}

/** The phone's local data, or a Firestore transaction. */
export interface RecordSource extends Pick<RecordReader, 'findRecords'> {
  loadRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<StoredRecord<Name> | null>;
}

export function createRecordReader(source: RecordSource): RecordReader {
  return {
    async getRecord(collection, id) {
      const record = await source.loadRecord(collection, id);
      if (!isLiveRecord(record)) {
        throw new CommandError(record ? 'record_deleted' : 'record_not_found', { collection, id });
      }
      return record;
    },
    async findRecord(collection, id) {
      const record = await source.loadRecord(collection, id);
      return isLiveRecord(record) ? record : null;
    },
    findRecords: (collection, filter, view) => source.findRecords(collection, filter, view),
  };
}

export function matchesFilter<Value>(record: Value, filter: Partial<Value>): boolean {
  for (const field in filter) {
    if (record[field] !== filter[field]) {
      return false;
    }
  }
  return true;
}
