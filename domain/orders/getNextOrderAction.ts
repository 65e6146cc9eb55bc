import type { Balance } from '../payments/calculateBalance';
import type { Order } from './order';
import { isSoldOrderStatus } from './orderStatus';

export type OrderViewer = 'buyer' | 'retailer';
export type OrderAction =
  'acceptOrder' | 'packOrder' | 'shipOrder' | 'completeOrder' | 'reviewPayment' | 'recordPayment';

export function canPayOrder(order: Order, balance: Balance): boolean {
  return isSoldOrderStatus(order.status) && balance.payableAmount > 0;
}

function getFulfilmentAction(viewer: OrderViewer, order: Order): OrderAction | null {
  const { status, fulfilment } = order;
  if (order.driverTripId) {
    return null;
  }
  if (status === 'out_for_delivery' || (status === 'packed' && fulfilment === 'collection')) {
    return 'completeOrder';
  }
  if (viewer === 'buyer') {
    return null;
  }
  switch (status) {
    case 'sent':
      return 'acceptOrder';
    case 'accepted':
      return 'packOrder';
    case 'packed':
      return 'shipOrder';
    default:
      return null;
  }
}

/** Returns the viewer's one next action on a sent order. */
export function getNextOrderAction(
  viewer: OrderViewer,
  order: Order,
  balance: Balance,
): OrderAction | null {
  if (viewer === 'retailer' && balance.pendingAmount > 0) {
    return 'reviewPayment';
  }
  return (
    getFulfilmentAction(viewer, order) ?? (canPayOrder(order, balance) ? 'recordPayment' : null)
  );
}
