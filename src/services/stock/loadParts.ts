import { createSearchFilter, normalizeSearchText } from '../../../domain/input/search';
import type { Part } from '../../../domain/stock/part';
import type { PartWithCost } from '../../../domain/stock/planPartImport';
import { LocalDatabase } from '../cache/LocalDatabase';

const sortKeysByPart = new WeakMap<Part, string>();

/** Cached keys sort 10,000 parts much faster than localeCompare does on Hermes. */
function getSortKey(part: Part): string {
  const sortKey = sortKeysByPart.get(part) ?? normalizeSearchText(part.name);
  sortKeysByPart.set(part, sortKey);
  return sortKey;
}

function sortPartsByName(parts: Part[]): Part[] {
  return parts
    .map(part => ({ part, sortKey: getSortKey(part) }))
    .sort((first, second) =>
      first.sortKey < second.sortKey ? -1 : Number(first.sortKey > second.sortKey),
    )
    .map(({ part }) => part);
}

export const searchParts = createSearchFilter((part: Part) => [
  part.name,
  part.sku,
  part.brand,
  part.fitment,
]);

/** Returns the business's current parts, by name. */
export async function loadParts(database: LocalDatabase, businessId: string): Promise<Part[]> {
  const parts = await database.queryRecords('parts', { where: { businessId, isArchived: false } });
  // Any query fills the search cache, so the first keystroke is as fast as the later ones.
  searchParts(parts, 'a');
  return sortPartsByName(parts);
}

/** Returns the low parts from the index, the smallest qty first. */
export async function loadLowParts(database: LocalDatabase, businessId: string): Promise<Part[]> {
  const parts = await database.queryRecords('parts', { view: 'low', where: { businessId } });
  return sortPartsByName(parts).sort((first, second) => first.qty - second.qty);
}

export async function loadPartsWithCosts(
  database: LocalDatabase,
  businessId: string,
): Promise<PartWithCost[]> {
  const [parts, costs] = await Promise.all([
    loadParts(database, businessId),
    database.queryRecords('partCosts', { where: { businessId } }),
  ]);
  const costsByPartId = new Map(costs.map(({ id, cost }) => [id, cost]));
  return parts.map(part => ({ ...part, cost: costsByPartId.get(part.id) ?? null }));
}
