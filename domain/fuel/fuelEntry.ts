import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { LIMITS } from '../limits';
import { defineCollection } from '../records/defineCollection';
import { amountSchema, dateSchema, idSchema, odometerSchema } from '../records/fieldSchemas';
import { personalRecordSchema } from '../records/recordSchemas';

export const fuelEntrySchema = personalRecordSchema.extend({
  vehicleId: idSchema,
  date: dateSchema,
  /** 0 for an electric vehicle's charge or battery swap. */
  litres: z.number().min(0).max(LIMITS.fillUpLitres),
  cost: amountSchema,
  odometerKm: odometerSchema,
  fullTank: z.boolean(),
  /** The fill-up before this one was not recorded. */
  hasMissedFillUp: z.boolean(),
});
export type FuelEntry = z.infer<typeof fuelEntrySchema>;

export const fuelEntriesCollection = defineCollection({
  schema: fuelEntrySchema,
  subscriberRoles: VEHICLE_OWNER_ROLES,
  indexedFields: ['vehicleId'],
  getSummary: entry => ({ text: `${entry.odometerKm} km`, amount: entry.cost }),
});
