import type { CollectionName, RecordOf } from '../registry/collections';
import type { SyncedRecord, Tombstone } from './recordSchemas';

export type StoredRecord<Name extends CollectionName = CollectionName> = RecordOf<Name> | Tombstone;

export type RecordFields<Name extends CollectionName> = Omit<
  RecordOf<Name>,
  'version' | 'updatedAt' | 'isDeleted'
>;

export interface RecordWrite {
  collection: CollectionName;
  record: StoredRecord;
}

/** A write whose record keeps its type, so that a command can pass it to a further update. */
export interface TypedRecordWrite<Name extends CollectionName> {
  collection: Name;
  record: RecordOf<Name>;
}

/** updatedAt is 0 until the server commits the record. */
export function createRecord<Name extends CollectionName>(
  collection: Name,
  fields: RecordFields<Name>,
): TypedRecordWrite<Name> {
  const record = { ...fields, version: 1, updatedAt: 0, isDeleted: false };
  return { collection, record: record as RecordOf<Name> };
}

export function updateRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
  changes: Partial<RecordFields<Name>>,
): TypedRecordWrite<Name> {
  return { collection, record: { ...record, ...changes, version: record.version + 1 } };
}

export function upsertRecord<Name extends CollectionName>(
  collection: Name,
  existingRecord: RecordOf<Name> | null,
  fields: RecordFields<Name>,
): TypedRecordWrite<Name> {
  return existingRecord
    ? updateRecord(collection, existingRecord, fields)
    : createRecord(collection, fields);
}

export function deleteRecord(collection: CollectionName, record: SyncedRecord): RecordWrite {
  const { id, version, updatedAt, readScopes } = record;
  return {
    collection,
    record: { id, version: version + 1, updatedAt, readScopes, isDeleted: true },
  };
}
