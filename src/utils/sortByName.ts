import { normalizeSearchText } from '../../domain/input/search';
import { forEachInTimeSlices } from './forEachInTimeSlices';

interface NamedItem {
  name: string;
}

const sortKeysByItem = new WeakMap<NamedItem, string>();

function getSortKey(item: NamedItem): string {
  const sortKey = sortKeysByItem.get(item) ?? normalizeSearchText(item.name);
  sortKeysByItem.set(item, sortKey);
  return sortKey;
}

/** Ignores case, accents and spaces. Cached keys sort much faster than Intl.Collator does on Hermes. */
export async function sortByName<Item extends NamedItem>(items: Item[]): Promise<Item[]> {
  const entries: { item: Item; key: string }[] = [];
  await forEachInTimeSlices(items, batch =>
    batch.forEach(item => entries.push({ item, key: getSortKey(item) })),
  );
  return entries
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item);
}
