import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CollectionName } from '../../domain/registry/collections';
import { LocalDatabase } from '../services/cache/LocalDatabase';
import type { RecordQuery } from '../services/cache/recordQuery';
import { useAccount } from './useAccount';
import { useIsScreenFocused } from './useIsScreenFocused';

/**
 * Reads local data, and reads it again whenever one of the collections changes. key must identify
 * everything that loadData depends on.
 */
export function useLocalQuery<Data>(
  key: unknown[],
  collections: CollectionName[],
  loadData: (database: LocalDatabase) => Promise<Data>,
  { keepsPreviousData = false } = {},
): UseQueryResult<Data> {
  const { database } = useAccount();
  return useQuery({
    queryKey: ['local', ...key],
    queryFn: () => loadData(database),
    // A covered screen keeps its last result, and reads again when it returns to the front.
    enabled: useIsScreenFocused(),
    meta: { collections, keepsPreviousData },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
    // An unchanged record keeps its identity already, so a deep comparison would be wasted work.
    structuralSharing: false,
  });
}

/** The result is unordered. */
export function useRecords<Name extends CollectionName>(
  collection: Name,
  query: RecordQuery<Name> = {},
) {
  return useLocalQuery([collection, query], [collection], database =>
    database.queryRecords(collection, query),
  );
}

/** data is null when the record is missing or deleted. */
export function useRecord<Name extends CollectionName>(collection: Name, id: string) {
  return useLocalQuery([collection, id], [collection], database =>
    database.findRecord(collection, id),
  );
}
