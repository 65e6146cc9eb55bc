import { matchesFilter, type RecordFilter } from '../../../domain/records/RecordReader';
import {
  getCollectionDefinition,
  type CollectionName,
  type RecordOf,
  type ViewOf,
} from '../../../domain/registry/collections';

/** Without a view or a filter on an indexed field, a query loads the whole collection. */
export interface RecordQuery<Name extends CollectionName> {
  view?: ViewOf<Name>;
  where?: RecordFilter<Name>;
}

export function matchesQuery<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
  { view, where = {} }: RecordQuery<Name>,
): boolean {
  const isInView = !view || getCollectionDefinition(collection).views?.[view]?.(record) === true;
  return isInView && matchesFilter(record, where);
}
