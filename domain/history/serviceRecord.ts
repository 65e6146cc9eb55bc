import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { defineCollection } from '../records/defineCollection';
import {
  amountSchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  odometerSchema,
} from '../records/fieldSchemas';
import { personalRecordSchema } from '../records/recordSchemas';

/** Work that the owner enters, because no garage recorded it as a job. */
export const serviceRecordSchema = personalRecordSchema.extend({
  vehicleId: idSchema,
  date: dateSchema,
  description: noteSchema.min(1),
  providerName: nameSchema.nullable(),
  odometerKm: odometerSchema.nullable(),
  cost: amountSchema.nullable(),
  countsAsService: z.boolean(),
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;

export const serviceRecordsCollection = defineCollection({
  schema: serviceRecordSchema,
  subscriberRoles: VEHICLE_OWNER_ROLES,
  indexedFields: ['vehicleId'],
  getSummary: record => ({ text: record.description }),
});
