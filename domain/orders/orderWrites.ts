import type { Business } from '../business/business';
import type { CommandContext } from '../commands/defineCommand';
import type { Listing } from '../marketplace/listing';
import { updateRecord, type RecordFields, type TypedRecordWrite } from '../records/recordWrites';
import { calculateSaleTotal } from '../stock/counterSale';
import { partDescriptionSchema } from '../stock/part';
import type { Order, OrderLine, OrderParty } from './order';
import { assertOrderTransition, type OrderStatus } from './orderStatus';

export function buildBusinessParty({
  name,
  phone,
  landmark,
  lat,
  lng,
}: Pick<Business, 'name' | 'phone' | 'landmark' | 'lat' | 'lng'>): OrderParty {
  return { name, phone, landmark, position: { lat, lng } };
}

export function buildOrderLine(listing: Listing, qty: number): OrderLine {
  return {
    ...partDescriptionSchema.parse(listing),
    partId: listing.id,
    qty,
    unitPrice: listing.price,
    previousUnitPrice: null,
    isUnavailable: false,
  };
}

export function calculateOrderTotal(lines: OrderLine[]): number {
  return calculateSaleTotal(lines.filter(line => !line.isUnavailable));
}

/** Checks the transition, then sets the status and appends its timeline event. */
export function transitionOrder(
  context: CommandContext,
  order: Order,
  status: OrderStatus,
  changes: Partial<RecordFields<'orders'>> = {},
): TypedRecordWrite<'orders'> {
  assertOrderTransition(order.status, status);
  return setOrderStatus(context, order, status, changes);
}

/** Skips the transition check, for the server's return of an undelivered order to packed. */
export function setOrderStatus(
  context: CommandContext,
  order: Order,
  status: OrderStatus,
  changes: Partial<RecordFields<'orders'>>,
): TypedRecordWrite<'orders'> {
  const { actor, occurredAt } = context;
  const event = { status, at: occurredAt, actorId: actor.id, actorName: actor.name };
  return updateRecord('orders', order, {
    ...changes,
    status,
    timeline: [...order.timeline, event],
  });
}
