import { forEachInTimeSlices } from './forEachInTimeSlices';

/** Runs a createSearchFilter function once over items, so that the first keystroke is as fast as later ones. */
export function fillSearchCache<Item>(
  items: Item[],
  searchItems: (items: Item[], query: string) => Item[],
): Promise<void> {
  return forEachInTimeSlices(items, batch => searchItems(batch, 'a'));
}
