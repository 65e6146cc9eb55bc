import { z } from 'zod';
import { publicBusinessSchema } from '../business/directoryEntry';
import { defineCommand } from '../commands/defineCommand';
import { jobSchema } from '../jobs/job';
import { createJob } from '../jobs/jobWrites';
import { dateSchema, idSchema, photoIdsSchema } from '../records/fieldSchemas';
import { getVehicleName } from './vehicle';

export const serviceRequestSchema = z.object({
  jobId: idSchema,
  vehicleId: idSchema,
  /** From the directory, for the offline prediction. The server replaces name and phone. */
  garage: publicBusinessSchema.pick({ id: true, name: true, phone: true }),
  description: jobSchema.shape.description,
  photoIds: photoIdsSchema.default([]),
  preferredDate: dateSchema.nullable().default(null),
});

export const requestService = defineCommand(serviceRequestSchema, async (input, context) => {
  const vehicle = await context.getRecord('vehicles', input.vehicleId);

  return [
    createJob(context, {
      id: input.jobId,
      businessId: input.garage.id,
      businessName: input.garage.name,
      businessPhone: input.garage.phone,
      customerId: context.actor.id,
      customerName: context.actor.name,
      customerPhone: context.actor.phone,
      vehicleId: vehicle.id,
      vehicleName: getVehicleName(vehicle),
      vehicleType: vehicle.type,
      plate: vehicle.plate,
      vin: vehicle.vin,
      description: input.description,
      photoIds: input.photoIds,
      preferredDate: input.preferredDate,
    }),
  ];
});
