import type { WorkLine } from '../../../../domain/billing/pricing';
import type { Job } from '../../../../domain/jobs/job';
import type { Order } from '../../../../domain/orders/order';
import { isOpenOrderStatus } from '../../../../domain/orders/orderStatus';
import { sumOrderedQtyBySku } from '../../../../domain/orders/sumOrderedQtyBySku';
import { createRecordReader } from '../../../../domain/records/RecordReader';
import { findPartBySku } from '../../../../domain/stock/findPartBySku';
import { loadJobPartNeeds, type PartNeed } from '../../../../domain/stock/jobPartNeeds';
import { normalizeSku, type Part } from '../../../../domain/stock/part';
import { useLocalQuery } from '../../../hooks/useRecords';
import { LocalDatabase } from '../../../services/cache/LocalDatabase';

interface JobPartSupply {
  /** Shortfalls that the job's open orders do not cover. */
  unorderedNeeds: PartNeed[];
  /** Part lines that are free text, or whose part is short. */
  unsuppliedLines: WorkLine[];
  /** Parts that were delivered for the job, and that no line names. */
  unusedParts: Part[];
}

async function loadUnusedParts(
  database: LocalDatabase,
  job: Job,
  orders: Order[],
): Promise<Part[]> {
  const reader = createRecordReader(database.getOverlay());
  const deliveredSkus = sumOrderedQtyBySku(
    orders.filter(order => order.status === 'delivered'),
  ).keys();
  const parts = await Promise.all(
    [...deliveredSkus].map(sku => findPartBySku(reader, job.businessId, sku)),
  );
  return parts
    .filter(part => part !== null)
    .filter(part => part.qty > 0 && !job.workLines.some(line => line.partId === part.id));
}

export function useJobPartSupply(job: Job) {
  return useLocalQuery(
    ['jobPartSupply', job.id, job.workLines],
    ['parts', 'orders'],
    async (database): Promise<JobPartSupply> => {
      const orders = await database.queryRecords('orders', { where: { jobId: job.id } });
      const orderedQtyBySku = sumOrderedQtyBySku(
        orders.filter(order => isOpenOrderStatus(order.status)),
      );
      const shortfalls = (await loadJobPartNeeds(database, job)).filter(
        need => need.shortfallQty > 0,
      );

      return {
        unorderedNeeds: shortfalls.filter(
          ({ part, shortfallQty }) =>
            shortfallQty > (orderedQtyBySku.get(normalizeSku(part.sku)) ?? 0),
        ),
        unsuppliedLines: job.workLines.filter(
          ({ kind, partId }) =>
            kind === 'part' && (!partId || shortfalls.some(({ part }) => part.id === partId)),
        ),
        unusedParts: await loadUnusedParts(database, job, orders),
      };
    },
  );
}
