import { useAccount } from '../../../hooks/useAccount';
import { useIdentity } from '../../../hooks/useIdentity';
import { useLocalQuery } from '../../../hooks/useRecords';
import { sortDescending } from '../../../utils/sortDescending';

/** The settlements of the active role: requested ones first, then newest first. */
export function useSettlements(view?: 'requested') {
  const { id: driverId } = useAccount();
  const { role, business } = useIdentity();
  const where = role === 'retailer' && business ? { retailerId: business.id } : { driverId };

  return useLocalQuery(['sortedSettlements', view, where], ['settlements'], async database => {
    const settlements = await database.queryRecords('settlements', { view, where });
    return sortDescending(
      sortDescending(settlements, settlement => settlement.requestedAt),
      settlement => Number(settlement.status === 'requested'),
    );
  });
}
