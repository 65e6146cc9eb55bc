import { QueryClient, type Query } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { CollectionName } from '../../domain/registry/collections';
import { Account } from '../services/account/Account';

/** Returns the account's own QueryClient, which refreshes local queries when their records change. */
export function useAccountQueryClient(account: Account): QueryClient {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
        },
      }),
  );

  useEffect(() => {
    const unsubscribe = account.database.changes.subscribe(changedCollections => {
      const predicate = (query: Query) => {
        const collections = (query.meta?.collections ?? []) as CollectionName[];
        return collections.some(collection => changedCollections.includes(collection));
      };
      // Invalidation alone would reuse a first read that is in progress, and keep its stale result.
      queryClient.cancelQueries({ predicate });
      queryClient.invalidateQueries({ predicate });
      // A form takes its initial values from the first result, so that result must not be stale.
      queryClient.removeQueries({
        predicate: query => predicate(query) && query.getObserversCount() === 0,
      });
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [account, queryClient]);

  return queryClient;
}
