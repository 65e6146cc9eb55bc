import { z } from 'zod';
import { listingSchema, type Listing } from '../../../domain/marketplace/listing';
import type { KeyValueStorage } from '../../platform/storage';
import { parseJson } from '../../utils/parseJson';

const STORAGE_KEY = 'recentListings';
const MAX_LISTING_COUNT = 200;

const listingsSchema = z.array(listingSchema);

/** The listings that the user saw last, for browsing and filling a cart offline. */
export async function loadRecentListings(queryCache: KeyValueStorage): Promise<Listing[]> {
  return parseJson(await queryCache.getItem(STORAGE_KEY), listingsSchema) ?? [];
}

export async function saveRecentListings(
  queryCache: KeyValueStorage,
  listings: Listing[],
): Promise<void> {
  const ids = new Set(listings.map(listing => listing.id));
  const olderListings = (await loadRecentListings(queryCache)).filter(({ id }) => !ids.has(id));
  await queryCache.setItem(
    STORAGE_KEY,
    JSON.stringify([...listings, ...olderListings].slice(0, MAX_LISTING_COUNT)),
  );
}
