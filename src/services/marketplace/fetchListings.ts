import { documentId, limit, orderBy, startAfter, where } from 'firebase/firestore/lite';
import type { Listing } from '../../../domain/marketplace/listing';
import { splitIntoBatches } from '../../../domain/splitIntoBatches';
import { normalizeSku } from '../../../domain/stock/part';
import { fetchRecords } from '../firebase/fetchRecords';
import { ServerConnection } from '../firebase/ServerConnection';

/** Firestore's limit on the values of an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;
const PAGE_SIZE = 25;
/** Bounds the reads of one page when few listings match the tokens that the phone checks. */
const MAX_REQUESTS_PER_PAGE = 4;

export interface ListingSearch {
  /** Nearest first. They are searched in groups of MAX_FILTER_VALUE_COUNT. */
  retailerIds: string[];
  /** From buildQueryTokens. With tokens, listings are ordered by price; without, by name. */
  tokens: string[];
}

export interface ListingCursor {
  groupIndex: number;
  lastListing: Listing | null;
}

export const FIRST_LISTING_CURSOR: ListingCursor = { groupIndex: 0, lastListing: null };

interface ListingPage {
  listings: Listing[];
  nextCursor: ListingCursor | null;
}

export function hasSearchTokens(listing: Listing, tokens: string[]): boolean {
  return tokens.every(token => listing.searchTokens.includes(token));
}

/** A query allows one array-contains filter, so the server applies the first token alone. */
async function fetchCandidates(
  connection: ServerConnection,
  { retailerIds, tokens: [token] }: ListingSearch,
  { groupIndex, lastListing }: ListingCursor,
): Promise<ListingPage> {
  const group = splitIntoBatches(retailerIds, MAX_FILTER_VALUE_COUNT)[groupIndex];
  if (!group) {
    return { listings: [], nextCursor: null };
  }

  const sortField = token ? 'price' : 'name';
  const listings = await fetchRecords(connection, 'listings', [
    where('retailerId', 'in', group),
    ...(token ? [where('searchTokens', 'array-contains', token)] : []),
    orderBy(sortField),
    orderBy(documentId()),
    ...(lastListing ? [startAfter(lastListing[sortField], lastListing.id)] : []),
    limit(PAGE_SIZE),
  ]);
  const lastOfFullPage = listings[PAGE_SIZE - 1];
  return {
    listings,
    nextCursor: lastOfFullPage
      ? { groupIndex, lastListing: lastOfFullPage }
      : { groupIndex: groupIndex + 1, lastListing: null },
  };
}

/** A page can be empty and still have a nextCursor. */
export async function fetchListingPage(
  connection: ServerConnection,
  search: ListingSearch,
  cursor: ListingCursor,
): Promise<ListingPage> {
  const listings: Listing[] = [];
  let nextCursor: ListingCursor | null = cursor;
  let requestCount = 0;

  while (nextCursor && listings.length < PAGE_SIZE && requestCount < MAX_REQUESTS_PER_PAGE) {
    const candidates = await fetchCandidates(connection, search, nextCursor);
    listings.push(
      ...candidates.listings.filter(listing => hasSearchTokens(listing, search.tokens)),
    );
    nextCursor = candidates.nextCursor;
    requestCount += 1;
  }
  return { listings, nextCursor };
}

/** Returns every retailer's listings of the SKUs. */
export async function fetchListingsBySku(
  connection: ServerConnection,
  skus: string[],
): Promise<Listing[]> {
  const pages = await Promise.all(
    splitIntoBatches(skus.map(normalizeSku), MAX_FILTER_VALUE_COUNT).map(batch =>
      fetchRecords(connection, 'listings', [where('normalizedSku', 'in', batch)]),
    ),
  );
  return pages.flat();
}
