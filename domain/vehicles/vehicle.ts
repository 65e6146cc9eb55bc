import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { LIMITS } from '../limits';
import { defineCollection } from '../records/defineCollection';
import {
  dateSchema,
  idSchema,
  nameSchema,
  odometerSchema,
  timestampSchema,
} from '../records/fieldSchemas';
import { personalRecordSchema } from '../records/recordSchemas';

export const FUEL_TYPES = ['petrol', 'diesel', 'hybrid', 'electric'] as const;
export const VEHICLE_TYPES = ['car', 'motorcycle', 'van', 'truck'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const VEHICLE_DEFAULTS = {
  manualReading: null,
  serviceIntervalKm: 5000,
  serviceIntervalMonths: 6,
};

export const vehicleSchema = personalRecordSchema.extend({
  type: z.enum(VEHICLE_TYPES),
  make: nameSchema,
  model: nameSchema,
  year: z.number().int().min(LIMITS.vehicleYear.min).max(LIMITS.vehicleYear.max),
  plate: z.string().trim().min(1).max(LIMITS.plateLength),
  /** A VIN or a Japanese frame number, so no length or check digit is enforced. */
  vin: z.string().trim().max(LIMITS.referenceLength).nullable(),
  /** The reading on the day of createdAt. getCurrentOdometerKm derives the current one. */
  odometerKm: odometerSchema,
  /** The latest reading that the owner entered without a fill-up or a service. */
  manualReading: z
    .object({ date: dateSchema, odometerKm: odometerSchema })
    .nullable()
    .default(null),
  serviceIntervalKm: z
    .number()
    .int()
    .min(LIMITS.serviceIntervalKm.min)
    .max(LIMITS.serviceIntervalKm.max)
    .default(VEHICLE_DEFAULTS.serviceIntervalKm),
  serviceIntervalMonths: z
    .number()
    .int()
    .min(LIMITS.serviceIntervalMonths.min)
    .max(LIMITS.serviceIntervalMonths.max)
    .default(VEHICLE_DEFAULTS.serviceIntervalMonths),
  fuelType: z.enum(FUEL_TYPES),
  photoId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export function getVehicleName(vehicle: Pick<Vehicle, 'make' | 'model'>): string {
  return `${vehicle.make} ${vehicle.model}`;
}

export const vehiclesCollection = defineCollection({
  schema: vehicleSchema,
  subscriberRoles: VEHICLE_OWNER_ROLES,
  getFileIds: vehicle => (vehicle.photoId ? [vehicle.photoId] : []),
  getSummary: vehicle => ({ text: `${getVehicleName(vehicle)} · ${vehicle.plate}` }),
});
