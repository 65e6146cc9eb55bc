import { z } from 'zod';
import { defineCollection } from '../records/defineCollection';
import { idSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { vehicleSchema } from '../vehicles/vehicle';

export const garageVehicleDetailsSchema = vehicleSchema.pick({
  id: true,
  type: true,
  make: true,
  model: true,
  plate: true,
});

/**
 * A vehicle under one customer's ownership. garageCustomerId never changes: a sold vehicle gets a
 * new record, so a claim cannot reach the previous owner's jobs.
 */
const garageVehicleSchema = syncedRecordSchema.extend({
  ...garageVehicleDetailsSchema.shape,
  businessId: idSchema,
  garageCustomerId: idSchema,
  /** The customer's uid and their own vehicle record; null for a customer without an account. */
  accountId: idSchema.nullable(),
  accountVehicleId: idSchema.nullable(),
});
export type GarageVehicle = z.infer<typeof garageVehicleSchema>;

export const garageVehiclesCollection = defineCollection({
  schema: garageVehicleSchema,
  subscriberRoles: ['owner', 'mechanic'],
  indexedFields: ['garageCustomerId'],
  getSummary: vehicle => ({ text: vehicle.plate }),
});
