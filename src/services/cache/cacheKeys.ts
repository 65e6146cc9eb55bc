import type { RecordFilter } from '../../../domain/records/RecordReader';
import type { StoredRecord } from '../../../domain/records/recordWrites';
import {
  COLLECTION_NAMES,
  getCollectionDefinition,
  type CollectionName,
} from '../../../domain/registry/collections';
import type { RecordQuery } from './recordQuery';

export const INDEX_KEY_PREFIX = 'index/';

export function getRecordKey(collection: CollectionName, id: string): string {
  return `record/${collection}/${id}`;
}

function getIndexKey(collection: CollectionName, indexName: string): string {
  return `${INDEX_KEY_PREFIX}${collection}/${indexName}`;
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
  const partition = getCollectionDefinition(collection).getPartition?.(record);
  const partitionKeys = partition ? [getIndexKey(collection, partition)] : [];
  return [...viewKeys, ...partitionKeys, ...getFieldIndexKeys(collection, record)];
}

/** Returns the key of an index that lists every match of the query, if there is one. */
export function findQueryIndexKey<Name extends CollectionName>(
  collection: Name,
  { view, partition, where = {} }: RecordQuery<Name>,
): string | undefined {
  const indexName = view ?? partition;
  return indexName ? getIndexKey(collection, indexName) : getFieldIndexKeys(collection, where)[0];
}

/** Changes when a release adds, removes or renames an index. */
export function getIndexSignature(): string {
  return COLLECTION_NAMES.map(collection => {
    const { indexedFields = [], views = {}, getPartition } = getCollectionDefinition(collection);
    return [collection, ...indexedFields, ...Object.keys(views), Boolean(getPartition)].join(',');
  }).join(';');
}
