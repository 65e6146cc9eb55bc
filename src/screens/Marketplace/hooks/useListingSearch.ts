import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { MS_PER_MINUTE } from '../../../../domain/time/kigaliTime';
import { useAccount } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import {
  fetchListingPage,
  FIRST_LISTING_CURSOR,
  hasSearchTokens,
  type ListingSearch,
} from '../../../services/marketplace/fetchListings';
import {
  loadRecentListings,
  saveRecentListings,
} from '../../../services/marketplace/recentListings';

/** Pages through the server's listings. Offline, it searches the listings that the user saw last. */
export function useListingSearch(search: ListingSearch) {
  const { connection, queryCache } = useAccount();
  const isOnline = useIsOnline();

  const serverQuery = useInfiniteQuery({
    queryKey: ['server', 'listings', search],
    queryFn: async ({ pageParam: cursor }) => {
      const page = await fetchListingPage(connection, search, cursor);
      await saveRecentListings(queryCache, page.listings);
      return page;
    },
    initialPageParam: FIRST_LISTING_CURSOR,
    getNextPageParam: page => page.nextCursor,
    enabled: isOnline,
    staleTime: MS_PER_MINUTE,
  });
  const needsStoredResult = serverQuery.data === undefined && (!isOnline || serverQuery.isError);
  const { data: recentListings } = useQuery({
    queryKey: ['stored', 'listings'],
    queryFn: () => loadRecentListings(queryCache),
    enabled: needsStoredResult,
  });

  const storedListings = (recentListings ?? []).filter(
    listing =>
      search.retailerIds.includes(listing.retailerId) && hasSearchTokens(listing, search.tokens),
  );
  const isStoredResult = needsStoredResult && storedListings.length > 0;
  return {
    data: isStoredResult ? storedListings : serverQuery.data?.pages.flatMap(page => page.listings),
    error: serverQuery.error,
    isStoredResult,
    isWaitingForNetwork: !isOnline && recentListings !== undefined,
    hasNextPage: isOnline && serverQuery.hasNextPage,
    fetchNextPage: () => serverQuery.fetchNextPage({ cancelRefetch: false }),
    refetch: serverQuery.refetch,
  };
}
