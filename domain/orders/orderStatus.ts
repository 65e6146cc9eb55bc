import { CommandError } from '../commands/CommandError';

export const OPEN_ORDER_STATUSES = ['sent', 'accepted', 'packed', 'out_for_delivery'] as const;
export const ORDER_STATUSES = [
  'draft',
  ...OPEN_ORDER_STATUSES,
  'delivered',
  'rejected',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const FULFILMENTS = ['collection', 'delivery'] as const;
export type Fulfilment = (typeof FULFILMENTS)[number];

/** The statuses that a sent order passes through, in order. */
export const ORDER_STEPS: Record<Fulfilment, OrderStatus[]> = {
  collection: ['sent', 'accepted', 'packed', 'delivered'],
  delivery: [...OPEN_ORDER_STATUSES, 'delivered'],
};

const ALLOWED_TRANSITIONS: Record<OrderStatus, OrderStatus[]> = {
  draft: ['sent'],
  sent: ['accepted', 'rejected', 'cancelled'],
  accepted: ['packed', 'rejected', 'cancelled'],
  // A retailer rejects a packed order that nobody collects.
  packed: ['out_for_delivery', 'delivered', 'rejected'],
  out_for_delivery: ['delivered', 'rejected'],
  delivered: [],
  rejected: [],
  cancelled: [],
};

export function isOpenOrderStatus(status: OrderStatus): boolean {
  return OPEN_ORDER_STATUSES.some(openStatus => openStatus === status);
}

/** True while the order's parts are out of the retailer's stock, and its total is owed. */
export function isSoldOrderStatus(status: OrderStatus): boolean {
  return status !== 'sent' && ORDER_STEPS.delivery.includes(status);
}

export function canTransitionOrder(from: OrderStatus, to: OrderStatus): boolean {
  return ALLOWED_TRANSITIONS[from].includes(to);
}

export function assertOrderTransition(from: OrderStatus, to: OrderStatus): void {
  if (canTransitionOrder(from, to)) {
    return;
  }
  if (from === 'cancelled') {
    throw new CommandError('order_cancelled');
  }
  const isLateCancellation = to === 'cancelled' && isSoldOrderStatus(from);
  throw new CommandError(isLateCancellation ? 'order_already_packed' : 'order_transition_invalid', {
    from,
    to,
  });
}
