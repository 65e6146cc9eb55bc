import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { CollectionName } from '../../domain/registry/collections';
import { Account } from '../services/account/Account';

// The default is a timer, which shows a saved change one frame later.
notifyManager.setScheduler(queueMicrotask);

/** Cancelling a long list's read on each change would starve it during an import or a first sync. */
function isListBeingRead(query: Query): boolean {
  return (
    query.meta?.keepsPreviousData === true &&
    query.isActive() &&
    query.state.fetchStatus === 'fetching'
  );
}

function refreshLocalQueries(queryClient: QueryClient, changedCollections: CollectionName[]): void {
  const isAffected = (query: Query) => {
    const collections = (query.meta?.collections ?? []) as CollectionName[];
    return collections.some(collection => changedCollections.includes(collection));
  };

  for (const query of queryClient.getQueryCache().findAll({ predicate: isAffected })) {
    const filters = { predicate: (candidate: Query) => candidate === query };
    if (query.getObserversCount() === 0) {
      // A form takes its initial values from the first result, so that result must not be stale.
      queryClient.removeQueries(filters);
    } else if (isListBeingRead(query)) {
      // The first call joins the read in progress.
      queryClient
        .refetchQueries(filters, { cancelRefetch: false })
        .then(() => queryClient.invalidateQueries(filters, { cancelRefetch: false }));
    } else {
      // Invalidation alone would reuse a first read that is in progress, and keep its stale result.
      queryClient.cancelQueries(filters);
      queryClient.invalidateQueries(filters);
    }
  }
}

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
    const unsubscribe = account.database.changes.subscribe(collections =>
      refreshLocalQueries(queryClient, collections),
    );
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [account, queryClient]);

  return queryClient;
}
