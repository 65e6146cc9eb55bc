import { useMemo } from 'react';
import { z } from 'zod';
import { directoryEntrySchema } from '../../../../domain/business/directoryEntry';
import { calculateDistanceKm } from '../../../../domain/geo/calculateDistanceKm';
import type { NearbyRetailer } from '../../../../domain/marketplace/partOffer';
import type { Position } from '../../../../domain/records/fieldSchemas';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { fetchNearbyBusinesses } from '../../../services/directory/fetchNearbyBusinesses';

/** Reaches every part of Rwanda from any other. */
export const NATIONWIDE_RADIUS_KM = 300;

const entriesSchema = z.array(directoryEntrySchema);

/** Returns the retailers within radiusKm, nearest first. */
export function useNearbyRetailers({ lat, lng }: Position, radiusKm: number) {
  const query = useServerQuery({
    name: 'retailers',
    parameters: { lat, lng, radiusKm },
    schema: entriesSchema,
    fetchData: connection => fetchNearbyBusinesses(connection, 'retailer', { lat, lng }, radiusKm),
  });
  // A stored result can come from another position or radius.
  const data = useMemo(
    (): NearbyRetailer[] | undefined =>
      query.data
        ?.map(entry => ({ ...entry, distanceKm: calculateDistanceKm({ lat, lng }, entry) }))
        .filter(retailer => retailer.distanceKm <= radiusKm)
        .sort((first, second) => first.distanceKm - second.distanceKm),
    [query.data, lat, lng, radiusKm],
  );
  return { ...query, data };
}
