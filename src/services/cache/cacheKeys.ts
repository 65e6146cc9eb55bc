import type { RecordFilter } from '../../../domain/records/RecordReader';
import type { StoredRecord } from '../../../domain/records/recordWrites';
import {
  COLLECTION_NAMES,
  getCollectionDefinition,
  type CollectionName,
} from '../../../domain/registry/collections';
import { getRecordPartition, type RecordQuery } from './recordQuery';

export const INDEX_KEY_PREFIX = 'index/';
/** Under the 999-key limit of getMany, and parsed in about one frame. */
export const READ_BATCH_SIZE = 500;

export function getRecordKey(collection: CollectionName, id: string): string {
  return `record/${collection}/${id}`;
}

export function getIndexKey(collection: CollectionName, indexName: string): string {
  return `${INDEX_KEY_PREFIX}${collection}/${indexName}`;
}

export function getPartitionKey(collection: CollectionName, partition: string): string {
  return getIndexKey(collection, `partition=${partition}`);
}

/** This index lists the names of the collection's partitions. */
export function getPartitionListKey(collection: CollectionName): string {
  return getIndexKey(collection, 'partitions');
}

/** null values are not indexed, since that list would grow with the collection. */
function getFieldIndexKeys<Name extends CollectionName>(
  collection: Name,
  values: RecordFilter<Name>,
): string[] {
  const { indexedFields = [] } = getCollectionDefinition(collection);
  return indexedFields
    .filter(field => values[field] !== null && values[field] !== undefined)
    .map(field => getIndexKey(collection, `${field}=${values[field]}`));
}

/** Returns the keys of the indexes that list the record. */
export function getRecordIndexKeys(
  collection: CollectionName,
  record: StoredRecord | null,
): string[] {
  if (!record || record.isDeleted) {
    return [];
  }
  const viewKeys = Object.entries(getCollectionDefinition(collection).views ?? {})
    .filter(([, isInView]) => isInView(record))
    .map(([viewName]) => getIndexKey(collection, viewName));
  const partitionKey = getPartitionKey(collection, getRecordPartition(collection, record));
  return [partitionKey, ...viewKeys, ...getFieldIndexKeys(collection, record)];
}

/** Returns the key of an index that lists every match of the query, if there is one. */
export function findQueryIndexKey<Name extends CollectionName>(
  collection: Name,
  { view, partition, where = {} }: RecordQuery<Name>,
): string | undefined {
  if (view) {
    return getIndexKey(collection, view);
  }
  return partition === undefined
    ? getFieldIndexKeys(collection, where)[0]
    : getPartitionKey(collection, partition);
}

/** Changes when a release adds, removes or renames an index. */
export function getIndexSignature(): string {
  return COLLECTION_NAMES.map(collection => {
    const { indexedFields = [], views = {}, getPartition } = getCollectionDefinition(collection);
    return [collection, ...indexedFields, ...Object.keys(views), Boolean(getPartition)].join(',');
  }).join(';');
}
