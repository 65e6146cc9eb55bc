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

export function matchesQuery<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
  { view, partition, where = {} }: RecordQuery<Name>,
): boolean {
  const isInView = !view || getCollectionDefinition(collection).views?.[view]?.(record) === true;
  const isInPartition =
    !partition || getCollectionDefinition(collection).getPartition?.(record) === partition;
  return isInView && isInPartition && matchesFilter(record, where);
}
