import { z } from 'zod';
import type { Profile } from '../account/profile';
import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import type { CommandContext } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { getOwnerScope, getUserScope } from '../records/scopes';
import type { Order } from './order';

export type BuyerIds = Pick<Order, 'garageId' | 'customerId'>;

export function getBuyerScope({ garageId, customerId }: BuyerIds): string {
  return garageId ? getOwnerScope(garageId) : getUserScope(customerId ?? '');
}

/** Readers of a sent order and its payments. A draft has the buyer's scope alone. */
export function getOrderScopes(order: Order): string[] {
  return [getBuyerScope(order), getOwnerScope(order.retailerId)];
}

export function getCartKey(buyer: BuyerIds, retailerId: string): string {
  return `${buyer.garageId ?? buyer.customerId}_${retailerId}`;
}

export function assertOrderBuyer(actor: Profile, buyer: BuyerIds): void {
  const requiredScope = getBuyerScope(buyer);
  if (!actor.grantedScopes.includes(requiredScope)) {
    throw new CommandError('permission_denied', { requiredScope });
  }
}

export function assertNoDriverTrip(order: Order): void {
  if (order.driverTripId) {
    throw new CommandError('order_has_driver', { driverTripId: order.driverTripId });
  }
}

export const orderIdInputSchema = z.object({ orderId: idSchema });

/** Loads an order, and checks that the actor is its retailer. */
export async function loadRetailerOrder(orderId: string, context: CommandContext): Promise<Order> {
  const order = await context.getRecord('orders', orderId);
  assertBusinessOwner(context.actor, order.retailerId);
  return order;
}
