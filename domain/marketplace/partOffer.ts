import type { DirectoryEntry } from '../business/directoryEntry';
import { normalizeSku } from '../stock/part';
import { limitToAvailableQty, type Listing } from './listing';

export const NEARBY_RETAILER_RADIUS_KM = 25;

export type NearbyRetailer = DirectoryEntry & { distanceKm: number };

/** A listing with the retailer that sells it. */
export type PartOffer = Listing & { retailer: NearbyRetailer };

/** Drops the listings of other retailers. */
export function buildPartOffers(listings: Listing[], retailers: NearbyRetailer[]): PartOffer[] {
  const retailersById = new Map(retailers.map(retailer => [retailer.id, retailer]));
  return listings.flatMap(listing => {
    const retailer = retailersById.get(listing.retailerId);
    return retailer ? [{ ...listing, retailer }] : [];
  });
}

/** Returns the in-stock offers of a SKU: nearby ones first, then those that cover qty, then by price. */
export function rankPartOffers(offers: PartOffer[], sku: string, qty: number): PartOffer[] {
  const normalizedSku = normalizeSku(sku);
  const canCoverQty = (offer: PartOffer) => limitToAvailableQty(offer, qty) === qty;
  const isNearby = (offer: PartOffer) => offer.retailer.distanceKm <= NEARBY_RETAILER_RADIUS_KM;
  return offers
    .filter(offer => offer.normalizedSku === normalizedSku && offer.availableQty > 0)
    .sort(
      (first, second) =>
        Number(isNearby(second)) - Number(isNearby(first)) ||
        Number(canCoverQty(second)) - Number(canCoverQty(first)) ||
        first.price - second.price ||
        first.retailer.distanceKm - second.retailer.distanceKm,
    );
}
