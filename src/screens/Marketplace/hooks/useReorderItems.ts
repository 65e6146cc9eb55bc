import { sumOrderedQtyBySku } from '../../../../domain/orders/sumOrderedQtyBySku';
import { loadJobPartNeeds } from '../../../../domain/stock/jobPartNeeds';
import { calculateReorderQty, normalizeSku, type Part } from '../../../../domain/stock/part';
import { useLocalQuery } from '../../../hooks/useRecords';
import { LocalDatabase } from '../../../services/cache/LocalDatabase';
import { loadLowParts } from '../../../services/stock/loadParts';
import { sortDescending } from '../../../utils/sortDescending';

export interface ReorderItem {
  /** The part's id. */
  id: string;
  part: Part;
  /** What is still needed after open orders arrive; 0 when they cover the need. */
  qty: number;
}

async function loadNeeds(database: LocalDatabase, garageId: string, jobId?: string) {
  if (!jobId) {
    const parts = await loadLowParts(database, garageId);
    return parts.map(part => ({ part, qty: calculateReorderQty(part) }));
  }
  const job = await database.findRecord('jobs', jobId);
  const needs = job ? await loadJobPartNeeds(database, job) : [];
  return needs
    .filter(need => need.shortfallQty > 0)
    .map(({ part, shortfallQty }) => ({ part, qty: shortfallQty }));
}

/** The parts that a job is short of, or without jobId the low parts. Those on order come last. */
export function useReorderItems(garageId: string, jobId?: string) {
  return useLocalQuery(
    ['reorderItems', garageId, jobId],
    ['parts', 'jobs', 'orders'],
    async (database): Promise<ReorderItem[]> => {
      const orders = await database.queryRecords('orders', { view: 'open', where: { garageId } });
      // Parts that were ordered for another job will not stay in stock.
      const orderedQtyBySku = sumOrderedQtyBySku(
        orders.filter(order => !order.jobId || order.jobId === jobId),
      );

      const items = (await loadNeeds(database, garageId, jobId)).map(({ part, qty }) => ({
        id: part.id,
        part,
        qty: Math.max(0, qty - (orderedQtyBySku.get(normalizeSku(part.sku)) ?? 0)),
      }));
      return sortDescending(items, item => Math.sign(item.qty));
    },
  );
}
