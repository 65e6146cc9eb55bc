import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { LIMITS } from '../limits';
import { defineCollection } from '../records/defineCollection';
import {
  amountSchema,
  dateSchema,
  idSchema,
  noteSchema,
  positionSchema,
  timestampSchema,
} from '../records/fieldSchemas';
import { getWeekPartition } from '../records/partitions';
import { syncedRecordSchema } from '../records/recordSchemas';
import { saleLineSchema } from '../stock/counterSale';
import { partDescriptionSchema } from '../stock/part';
import { FULFILMENTS, isOpenOrderStatus, isSoldOrderStatus, ORDER_STATUSES } from './orderStatus';

/** partId is the retailer's part, and also the id of its listing. */
export const orderLineSchema = saleLineSchema.extend({
  ...partDescriptionSchema.shape,
  /** The price that the buyer last saw, when the server found another. */
  previousUnitPrice: amountSchema.nullable().default(null),
  /** Set by the server when the listing was withdrawn. The line is left out of the total. */
  isUnavailable: z.boolean().default(false),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

const orderPartySchema = z.object({
  name: z.string().max(LIMITS.nameLength),
  phone: z.string().max(LIMITS.referenceLength),
  /** landmark and position are null for a customer who collects. */
  landmark: z.string().max(LIMITS.nameLength).nullable(),
  position: positionSchema.nullable(),
});
export type OrderParty = z.infer<typeof orderPartySchema>;

const orderEventSchema = z.object({
  status: z.enum(ORDER_STATUSES),
  at: timestampSchema,
  actorId: idSchema,
  actorName: z.string(),
});

export const orderSchema = syncedRecordSchema.extend({
  /** Sequential per retailer; null until the order reaches the retailer. */
  number: z.number().int().nullable(),
  status: z.enum(ORDER_STATUSES),
  retailerId: idSchema,
  retailer: orderPartySchema,
  retailerMobileMoneyCode: z.string().nullable(),
  /** Exactly one of garageId and customerId is set. */
  garageId: idSchema.nullable(),
  customerId: idSchema.nullable(),
  buyer: orderPartySchema,
  /** Names the buyer and the retailer while the order is a draft, and is null afterwards. */
  cartKey: z.string().nullable(),
  lines: z.array(orderLineSchema),
  total: amountSchema,
  /** The sum of confirmed payments. Only the server sets it. */
  paidAmount: z.number().int(),
  fulfilment: z.enum(FULFILMENTS),
  note: noteSchema,
  /** The garage's job that waits for these parts. */
  jobId: idSchema.nullable(),
  /** While it is set, only the trip moves the order on. */
  driverTripId: idSchema.nullable(),
  driverId: idSchema.nullable().default(null),
  rejectionReason: noteSchema.nullable(),
  timeline: z.array(orderEventSchema),
  createdAt: timestampSchema,
  /** The Kigali date on which the order counts as a sale. */
  acceptedOn: dateSchema.nullable(),
});
export type Order = z.infer<typeof orderSchema>;

export function getLastOrderEventTime(order: Order): number {
  return order.timeline.at(-1)?.at ?? order.createdAt;
}

export function isOrderUnpaid(order: Order): boolean {
  return isSoldOrderStatus(order.status) && order.paidAmount < order.total;
}

/** True for a draft that the server returned because a price changed or a listing was withdrawn. */
export function hasChangedLines(order: Pick<Order, 'lines'>): boolean {
  return order.lines.some(line => line.isUnavailable || line.previousUnitPrice !== null);
}

export const ordersCollection = defineCollection({
  schema: orderSchema,
  subscriberRoles: ['owner', 'retailer', ...VEHICLE_OWNER_ROLES],
  indexedFields: ['cartKey', 'jobId', 'acceptedOn'],
  getPartition: order => getWeekPartition(getLastOrderEventTime(order)),
  views: {
    draft: order => order.status === 'draft',
    open: order => isOpenOrderStatus(order.status),
    unpaid: isOrderUnpaid,
  },
  getSummary: order => ({
    text: `${order.buyer.name} · ${order.retailer.name}`,
    amount: order.total,
  }),
});
