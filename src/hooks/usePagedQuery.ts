import { useEffect, useState } from 'react';
import type { CollectionName } from '../../domain/registry/collections';
import { LocalDatabase } from '../services/cache/LocalDatabase';
import type { Page } from '../services/cache/Page';
import { useLocalQuery } from './useRecords';

const FIRST_PAGE_SIZE = 30;

/**
 * Reads the start of a long local list, so that a screen opens as fast at any size of history. With
 * needsAllItems, the rest follows the first page.
 */
export function usePagedQuery<Data extends Page<unknown>>(
  key: unknown[],
  collections: CollectionName[],
  loadPage: (database: LocalDatabase, minCount: number) => Promise<Data>,
  { needsAllItems = false } = {},
) {
  const [pageSize, setPageSize] = useState(FIRST_PAGE_SIZE);
  const [hasPartialPage, setHasPartialPage] = useState(false);
  const minCount = needsAllItems && hasPartialPage ? Infinity : pageSize;
  const { data, error, refetch } = useLocalQuery(
    [...key, String(minCount)],
    collections,
    database => loadPage(database, minCount),
    { keepsPreviousData: true },
  );
  const hasMore = data?.hasMore;

  useEffect(() => {
    if (hasMore) {
      setHasPartialPage(true);
    }
  }, [hasMore]);

  function loadMore(): void {
    if (data?.hasMore) {
      setPageSize(2 * Math.max(pageSize, data.items.length));
    }
  }
  return { data, error, refetch, loadMore };
}
