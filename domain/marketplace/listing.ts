import { z } from 'zod';
import { defineCollection } from '../records/defineCollection';
import { amountSchema, idSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { normalizeSku, partDescriptionSchema, stockQtySchema, type Part } from '../stock/part';
import { buildSearchTokens } from './searchTokens';

/** Competitors read listings too, so a higher stock level is published as this value. */
export const MAX_PUBLISHED_QTY = 20;

/** The public projection of a retailer's listed part. It has the part's id. */
export const listingSchema = syncedRecordSchema.extend({
  ...partDescriptionSchema.shape,
  retailerId: idSchema,
  normalizedSku: z.string(),
  photoId: idSchema.nullable(),
  price: amountSchema,
  availableQty: stockQtySchema,
  searchTokens: z.array(z.string()),
});
export type Listing = z.infer<typeof listingSchema>;

/** listingSchema drops the fields of the part that are not public. */
export function buildListing(part: Part): Listing {
  return listingSchema.parse({
    ...part,
    readScopes: [],
    retailerId: part.businessId,
    normalizedSku: normalizeSku(part.sku),
    availableQty: Math.min(part.qty, MAX_PUBLISHED_QTY),
    searchTokens: buildSearchTokens(part),
  });
}

/** Lowers qty to the retailer's stock level, where that level is published. */
export function limitToAvailableQty({ availableQty }: Listing, qty: number): number {
  return availableQty < MAX_PUBLISHED_QTY ? Math.min(qty, availableQty) : qty;
}

export const listingsCollection = defineCollection({
  schema: listingSchema,
  subscriberRoles: [],
  isPublic: true,
  compositeIndexes: [
    { retailerId: 'ASCENDING', name: 'ASCENDING' },
    { searchTokens: 'CONTAINS', retailerId: 'ASCENDING', price: 'ASCENDING' },
  ],
});
