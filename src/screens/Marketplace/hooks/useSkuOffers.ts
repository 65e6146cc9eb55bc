import { z } from 'zod';
import { listingSchema } from '../../../../domain/marketplace/listing';
import { buildPartOffers, type PartOffer } from '../../../../domain/marketplace/partOffer';
import type { Position } from '../../../../domain/records/fieldSchemas';
import type { QueryResult } from '../../../components/feedback/QueryBoundary';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { fetchListingsBySku } from '../../../services/marketplace/fetchListings';
import { NATIONWIDE_RADIUS_KM, useNearbyRetailers } from './useNearbyRetailers';

const listingsSchema = z.array(listingSchema);

/** Every retailer's offers of the SKUs, with distances from position. */
export function useSkuOffers(position: Position, skus: string[]): QueryResult<PartOffer[]> {
  const retailers = useNearbyRetailers(position, NATIONWIDE_RADIUS_KM);
  const listings = useServerQuery({
    name: 'skuListings',
    parameters: [...skus].sort(),
    schema: listingsSchema,
    fetchData: connection => fetchListingsBySku(connection, skus),
  });

  return {
    data: listings.data && retailers.data && buildPartOffers(listings.data, retailers.data),
    error: listings.error ?? retailers.error,
    isWaitingForNetwork: listings.isWaitingForNetwork || retailers.isWaitingForNetwork,
    refetch: () => Promise.all([listings.refetch(), retailers.refetch()]),
  };
}
