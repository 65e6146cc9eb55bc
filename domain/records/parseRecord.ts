import { getCollectionDefinition, type CollectionName } from '../registry/collections';
import { tombstoneSchema, type SyncedRecord, type Tombstone } from './recordSchemas';
import type { StoredRecord } from './recordWrites';

/** Returns null when value matches neither the collection's schema nor a tombstone. */
export function parseRecord<Name extends CollectionName>(
  collection: Name,
  value: { isDeleted?: unknown },
): StoredRecord<Name> | null {
  const schema = value.isDeleted ? tombstoneSchema : getCollectionDefinition(collection).schema;
  return schema.safeParse(value).data ?? null;
}

export function isLiveRecord<Value extends SyncedRecord>(
  record: Value | Tombstone | null | undefined,
): record is Value {
  return record?.isDeleted === false;
}
