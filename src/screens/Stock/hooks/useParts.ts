import type { PartWithCost } from '../../../../domain/stock/planPartImport';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useLocalQuery } from '../../../hooks/useRecords';
import { countLowParts, loadLowParts, loadPartPage } from '../../../services/stock/loadParts';

/** Returns the first parts at once, and then all of them, which search and totals need. */
export function useParts(businessId: string) {
  return usePagedQuery(
    ['currentParts', businessId],
    ['parts'],
    (database, minCount) => loadPartPage(database, businessId, minCount),
    { needsAllItems: true },
  );
}

export function useLowParts(businessId: string) {
  return useLocalQuery(['lowParts', businessId], ['parts'], database =>
    loadLowParts(database, businessId),
  );
}

/** 0 while loading. */
export function useLowPartCount(businessId: string): number {
  const { data = 0 } = useLocalQuery(['lowPartCount', businessId], ['parts'], database =>
    countLowParts(database, businessId),
  );
  return data;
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
