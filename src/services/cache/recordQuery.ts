import { getWeekPartition } from '../../../domain/records/partitions';
import { matchesFilter, type RecordFilter } from '../../../domain/records/RecordReader';
import {
  getCollectionDefinition,
  type CollectionName,
  type RecordOf,
  type ViewOf,
} from '../../../domain/registry/collections';

/** Without a view, a partition or a filter on an indexed field, a query loads the whole collection. */
export interface RecordQuery<Name extends CollectionName> {
  view?: ViewOf<Name>;
  partition?: string;
  where?: RecordFilter<Name>;
}

export function getRecordPartition<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): string {
  const { getPartition } = getCollectionDefinition(collection);
  return getPartition ? getPartition(record) : getWeekPartition(record.updatedAt);
}

export function matchesQuery<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
  { view, partition, where = {} }: RecordQuery<Name>,
): boolean {
  const isInView = !view || getCollectionDefinition(collection).views?.[view]?.(record) === true;
  const isInPartition =
    partition === undefined || getRecordPartition(collection, record) === partition;
  return isInView && isInPartition && matchesFilter(record, where);
}
