import { createSearchFilter } from '../../../domain/input/search';
import { isBusinessPartId, type Part } from '../../../domain/stock/part';
import type { PartWithCost } from '../../../domain/stock/planPartImport';
import { fillSearchCache } from '../../utils/fillSearchCache';
import { sortByName } from '../../utils/sortByName';
import { LocalDatabase } from '../cache/LocalDatabase';
import type { Page } from '../cache/Page';

export const searchParts = createSearchFilter((part: Part) => [
  part.name,
  part.sku,
  part.brand,
  part.fitment,
]);

/** Returns the first of the business's current parts, by name. */
export async function loadPartPage(
  database: LocalDatabase,
  businessId: string,
  minCount: number,
): Promise<Page<Part>> {
  const where = { businessId, isArchived: false };
  const { items, hasMore } = await database.queryPage('parts', {
    where,
    minCount,
    order: 'ascending',
  });
  if (!hasMore) {
    await fillSearchCache(items, searchParts);
  }
  return { items: await sortByName(items), hasMore };
}

export async function countLowParts(database: LocalDatabase, businessId: string): Promise<number> {
  const partIds = await database.getOverlay().listViewIds('parts', 'low');
  return partIds.filter(partId => isBusinessPartId(partId, businessId)).length;
}

/** Returns the low parts from the index, the smallest qty first. */
export async function loadLowParts(database: LocalDatabase, businessId: string): Promise<Part[]> {
  const parts = await database.queryRecords('parts', { view: 'low', where: { businessId } });
  return (await sortByName(parts)).sort((first, second) => first.qty - second.qty);
}

export async function loadPartsWithCosts(
  database: LocalDatabase,
  businessId: string,
): Promise<PartWithCost[]> {
  const [{ items: parts }, costs] = await Promise.all([
    loadPartPage(database, businessId, Infinity),
    database.queryRecords('partCosts', { where: { businessId } }),
  ]);
  const costsByPartId = new Map(costs.map(({ id, cost }) => [id, cost]));
  return parts.map(part => ({ ...part, cost: costsByPartId.get(part.id) ?? null }));
}
