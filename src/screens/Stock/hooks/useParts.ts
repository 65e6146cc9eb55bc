import type { PartWithCost } from '../../../../domain/stock/planPartImport';
import { useLocalQuery } from '../../../hooks/useRecords';
import { loadLowParts, loadParts } from '../../../services/stock/loadParts';

export function useParts(businessId: string) {
  return useLocalQuery(['currentParts', businessId], ['parts'], database =>
    loadParts(database, businessId),
  );
}

export function useLowParts(businessId: string) {
  return useLocalQuery(['lowParts', businessId], ['parts'], database =>
    loadLowParts(database, businessId),
  );
}

/** data is null for a missing or archived part. cost is null for anyone but the owner. */
export function usePartWithCost(partId: string) {
  return useLocalQuery(
    ['partWithCost', partId],
    ['parts', 'partCosts'],
    async (database): Promise<PartWithCost | null> => {
      const part = await database.findRecord('parts', partId);
      const partCost = await database.findRecord('partCosts', partId);
      return part && !part.isArchived ? { ...part, cost: partCost?.cost ?? null } : null;
    },
  );
}
