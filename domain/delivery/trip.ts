import { z } from 'zod';
import { LIMITS } from '../limits';
import { defineCollection } from '../records/defineCollection';
import {
  dateSchema,
  idSchema,
  noteSchema,
  positionSchema,
  timestampSchema,
} from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';

const TRIP_STATUSES = [
  'offered',
  'accepted',
  'en_route',
  'delivered',
  'declined',
  'expired',
  'released',
  'failed',
] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const ACTIVE_TRIP_STATUSES: readonly TripStatus[] = ['accepted', 'en_route'];

export const tripFeeSchema = z.number().int().min(LIMITS.tripFee.min).max(LIMITS.tripFee.max);

export const tripDriverSchema = z.object({
  name: z.string(),
  phone: z.string(),
  plate: z.string(),
});
export type TripDriver = z.infer<typeof tripDriverSchema>;

const tripStopSchema = positionSchema.extend({
  kind: z.enum(['pickup', 'dropoff']),
  label: z.string(),
  landmark: z.string().nullable(),
  /** null once the trip is delivered. */
  phone: z.string().nullable(),
  done: z.boolean(),
});
export type TripStop = z.infer<typeof tripStopSchema>;

/** Readable by the retailer, and by the driver who accepts it. */
const tripSchema = syncedRecordSchema.extend({
  status: z.enum(TRIP_STATUSES),
  orderId: idSchema,
  orderNumber: z.number().int().nullable(),
  retailerId: idSchema,
  retailerName: z.string(),
  driverId: idSchema.nullable(),
  driver: tripDriverSchema.nullable(),
  /** Empty once the trip has closed without a delivery. */
  stops: z.array(tripStopSchema),
  fee: tripFeeSchema,
  itemCount: z.number(),
  note: noteSchema,
  offerCount: z.number().int(),
  offeredAt: timestampSchema,
  expiresAt: timestampSchema,
  deliveredAt: timestampSchema.nullable(),
  deliveredOn: dateSchema.nullable(),
  /** null on a delivered trip means that the buyer's code was the proof. */
  photoId: idSchema.nullable(),
  /** When set on an en_route trip, the drop-off stop is the return to the retailer. */
  failureReason: noteSchema.nullable(),
  settlementId: idSchema.nullable(),
});
export type Trip = z.infer<typeof tripSchema>;

export function isTripActive({ status }: Trip): boolean {
  return ACTIVE_TRIP_STATUSES.includes(status);
}

/** True while the parts are bound for the buyer, who may then see the driver's position. */
export function isTripTracked(trip: Trip): boolean {
  return isTripActive(trip) && trip.failureReason === null;
}

export const tripsCollection = defineCollection({
  schema: tripSchema,
  subscriberRoles: ['driver', 'retailer'],
  indexedFields: ['orderId', 'deliveredOn'],
  views: {
    active: isTripActive,
    unsettled: trip => trip.status === 'delivered' && trip.settlementId === null,
  },
  getFileIds: trip => (trip.photoId ? [trip.photoId] : []),
  getSummary: trip => ({ text: trip.retailerName, amount: trip.fee }),
});
