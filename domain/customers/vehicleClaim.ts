import { z } from 'zod';
import { accessCodeTextSchema } from '../business/accessCode';
import { idSchema } from '../records/fieldSchemas';
import { vehicleSchema } from '../vehicles/vehicle';

export const vehicleClaimInputSchema = z.object({
  code: accessCodeTextSchema,
  /** What a garage does not record. Needed only when the account has no vehicle with this plate. */
  details: vehicleSchema.pick({ year: true, fuelType: true }).nullable().default(null),
});

export const vehicleClaimResultSchema = z.object({
  /** null when details are needed. The code then stays valid. */
  vehicleId: idSchema.nullable(),
  vehicleName: z.string(),
  vehicleType: vehicleSchema.shape.type,
  plate: z.string(),
  jobCount: z.number().int(),
});
export type VehicleClaimResult = z.infer<typeof vehicleClaimResultSchema>;
