import type { OrderViewer } from '../../../../domain/orders/getNextOrderAction';
import type { Order, OrderParty } from '../../../../domain/orders/order';
import { useIdentity } from '../../../hooks/useIdentity';

/** An account that is both parties sees the side that matches the active role. */
export function useOrderViewer(order: Order): { viewer: OrderViewer; otherParty: OrderParty } {
  const { business } = useIdentity();
  return business?.id === order.retailerId
    ? { viewer: 'retailer', otherParty: order.buyer }
    : { viewer: 'buyer', otherParty: order.retailer };
}
