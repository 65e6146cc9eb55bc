import { useState } from 'react';
import { z } from 'zod';
import {
  directoryEntrySchema,
  type DirectoryEntry,
} from '../../../../domain/business/directoryEntry';
import {
  EMPTY_GARAGE_FILTER,
  filterGarages,
  SEARCH_RADII_KM,
} from '../../../../domain/finder/filterGarages';
import { calculateDistanceKm } from '../../../../domain/geo/calculateDistanceKm';
import { createSearchFilter } from '../../../../domain/input/search';
import type { Position } from '../../../../domain/records/fieldSchemas';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { fetchNearbyBusinesses } from '../../../services/directory/fetchNearbyBusinesses';

const garageListSchema = z.array(directoryEntrySchema);
const searchGarages = createSearchFilter((garage: DirectoryEntry) => [
  garage.name,
  garage.landmark,
]);

export interface GarageResult {
  id: string;
  garage: DirectoryEntry;
  distanceKm: number;
}

/** Queries the garages around center. results is filtered, nearest first. */
export function useGarageSearch(center: Position, searchText: string) {
  const currentTime = useCurrentTime();
  const [radiusKm, setRadiusKm] = useState<number>(SEARCH_RADII_KM[0]);
  const [filter, setFilter] = useState(EMPTY_GARAGE_FILTER);
  const query = useServerQuery({
    name: 'garages',
    parameters: { center, radiusKm },
    schema: garageListSchema,
    fetchData: connection => fetchNearbyBusinesses(connection, 'garage', center, radiusKm),
  });

  // A stored result can come from another center, so it is sorted again.
  const results: GarageResult[] = searchGarages(
    filterGarages(query.data ?? [], filter, currentTime),
    searchText,
  )
    .map(garage => ({ id: garage.id, garage, distanceKm: calculateDistanceKm(center, garage) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);

  return { query, results, radiusKm, setRadiusKm, filter, setFilter };
}

export type GarageSearch = ReturnType<typeof useGarageSearch>;
