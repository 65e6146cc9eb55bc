import { z } from 'zod';
import { defineCollection } from '../records/defineCollection';
import { idSchema, noteSchema, positionSchema, timestampSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { tripFeeSchema } from './trip';

export const OFFER_LIFETIME_MS = 60_000;

/** One driver's view of an offered trip, without the buyer's details. The sweep deletes it after expiresAt. */
const tripOfferSchema = syncedRecordSchema.extend({
  status: z.enum(['open', 'accepted', 'taken', 'declined', 'expired']),
  tripId: idSchema,
  tripVersion: z.number().int(),
  driverId: idSchema,
  /** Of the vehicle that the driver went online with. */
  plate: z.string(),
  retailerName: z.string(),
  fee: tripFeeSchema,
  itemCount: z.number(),
  note: noteSchema,
  pickupDistanceKm: z.number(),
  dropoffDistanceKm: z.number(),
  /** The drop-off position, rounded to about 1 km. */
  dropoffArea: positionSchema,
  expiresAt: timestampSchema,
});
export type TripOffer = z.infer<typeof tripOfferSchema>;

export function getTripOfferId(tripId: string, driverId: string): string {
  return `${tripId}_${driverId}`;
}

export const offersCollection = defineCollection({
  schema: tripOfferSchema,
  subscriberRoles: ['driver'],
  views: { unanswered: offer => offer.status === 'open' || offer.status === 'taken' },
  getSummary: offer => ({ text: offer.retailerName, amount: offer.fee }),
});
