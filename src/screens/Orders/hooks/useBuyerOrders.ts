import { VEHICLE_OWNER_ROLES } from '../../../../domain/account/roles';
import { getLastOrderEventTime, type Order } from '../../../../domain/orders/order';
import type { BuyerIds } from '../../../../domain/orders/orderAccess';
import type { ViewOf } from '../../../../domain/registry/collections';
import { useIdentity } from '../../../hooks/useIdentity';
import { useLocalQuery } from '../../../hooks/useRecords';
import { sortDescending } from '../../../utils/sortDescending';

/** Who buys in the active role. null for a guest, a mechanic, a retailer and an owner without a garage. */
export function useBuyerIds(): BuyerIds | null {
  const { profile, role, business } = useIdentity();
  if (role === 'owner' && business) {
    return { garageId: business.id, customerId: null };
  }
  return profile && VEHICLE_OWNER_ROLES.includes(role)
    ? { garageId: null, customerId: profile.id }
    : null;
}

/** The active buyer's orders, newest first. Empty while loading. */
export function useBuyerOrders(view: ViewOf<'orders'>): Order[] {
  const buyerIds = useBuyerIds();
  const { data = [] } = useLocalQuery(
    ['buyerOrders', buyerIds, view],
    ['orders'],
    async database =>
      buyerIds
        ? sortDescending(
            await database.queryRecords('orders', { view, where: buyerIds }),
            getLastOrderEventTime,
          )
        : [],
  );
  return data;
}
