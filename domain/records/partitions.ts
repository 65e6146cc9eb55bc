import { normalizeSearchText } from '../input/search';
import { MS_PER_DAY } from '../time/kigaliTime';

/** Returns the number of the timestamp's week, padded so that text order is time order. */
export function getWeekPartition(timestamp: number): string {
  return String(Math.max(0, Math.floor(timestamp / (7 * MS_PER_DAY)))).padStart(5, '0');
}

/** Returns the start of the key by which sortByName orders the name. */
export function getNamePartition(name: string): string {
  return normalizeSearchText(name).slice(0, 2);
}
