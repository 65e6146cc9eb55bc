import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import { LIMITS } from '../limits';
import type { Order, OrderParty } from '../orders/order';
import { idSchema, noteSchema } from '../records/fieldSchemas';
import { tripFeeSchema, type TripStop } from './trip';

export const DISPATCH_RADIUS_KM = 10;

const BASE_FEE = 700;
const FEE_PER_KM = 300;
const MINIMUM_SUGGESTED_FEE = 1000;
const FEE_INCREMENT = 100;

export const dispatchInputSchema = z.object({
  /** Chosen by the phone, so that a retry creates no second trip. */
  tripId: idSchema.max(LIMITS.shortIdLength),
  orderId: idSchema,
  fee: tripFeeSchema,
  note: noteSchema.default(''),
  /** null broadcasts to every online driver nearby. */
  driverId: idSchema.nullable().default(null),
});
export type DispatchInput = z.infer<typeof dispatchInputSchema>;

export const nearbyDriverSchema = z.object({
  id: idSchema,
  name: z.string(),
  plate: z.string(),
  vehicleName: z.string(),
  /** Rounded up to a whole kilometre, so that it does not disclose the driver's position. */
  distanceKm: z.number(),
});
export type NearbyDriver = z.infer<typeof nearbyDriverSchema>;

export function suggestTripFee(distanceKm: number): number {
  const fee = Math.round((BASE_FEE + FEE_PER_KM * distanceKm) / FEE_INCREMENT) * FEE_INCREMENT;
  return Math.max(MINIMUM_SUGGESTED_FEE, fee);
}

export function canDispatchOrder(order: Order): boolean {
  return order.status === 'packed' && order.fulfilment === 'delivery' && !order.driverTripId;
}

function buildStop(
  kind: TripStop['kind'],
  { name, phone, landmark, position }: OrderParty,
): TripStop {
  if (!position) {
    throw new CommandError('delivery_address_required');
  }
  return { ...position, kind, label: name, phone, landmark, done: false };
}

export function buildOrderStops(order: Order): [pickup: TripStop, dropoff: TripStop] {
  return [buildStop('pickup', order.retailer), buildStop('dropoff', order.buyer)];
}
