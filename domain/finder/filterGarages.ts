import type { GarageService } from '../business/business';
import type { DirectoryEntry } from '../business/directoryEntry';
import { isBusinessOpen } from './isBusinessOpen';

export const SEARCH_RADII_KM = [5, 10, 25] as const;

export interface GarageFilter {
  service: GarageService | null;
  isOpenOnly: boolean;
  isMobileOnly: boolean;
}

export const EMPTY_GARAGE_FILTER: GarageFilter = {
  service: null,
  isOpenOnly: false,
  isMobileOnly: false,
};

/** A garage without opening hours does not count as open. */
export function filterGarages(
  garages: DirectoryEntry[],
  filter: GarageFilter,
  currentTime: number,
): DirectoryEntry[] {
  return garages.filter(
    ({ services, isMobile, openingHours }) =>
      (!filter.service || services.includes(filter.service)) &&
      (!filter.isMobileOnly || isMobile) &&
      (!filter.isOpenOnly || (openingHours !== null && isBusinessOpen(openingHours, currentTime))),
  );
}
