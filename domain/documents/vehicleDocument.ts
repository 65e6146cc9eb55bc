import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { defineCollection } from '../records/defineCollection';
import { dateSchema, idSchema, nameSchema, timestampSchema } from '../records/fieldSchemas';
import { personalRecordSchema } from '../records/recordSchemas';

export const DOCUMENT_TYPES = ['insurance', 'inspection', 'registration', 'other'] as const;

/** Reminders fire this many days before expiry. The first also opens the health alert. */
export const EXPIRY_REMINDER_DAYS = [30, 7] as const;

export const vehicleDocumentSchema = personalRecordSchema.extend({
  vehicleId: idSchema,
  type: z.enum(DOCUMENT_TYPES),
  /** Names a document of type other. */
  title: nameSchema.nullable(),
  fileId: idSchema,
  /** The last day on which the document is valid. */
  expiresOn: dateSchema.nullable(),
  createdAt: timestampSchema,
});
export type VehicleDocument = z.infer<typeof vehicleDocumentSchema>;

export const documentsCollection = defineCollection({
  schema: vehicleDocumentSchema,
  subscriberRoles: VEHICLE_OWNER_ROLES,
  indexedFields: ['vehicleId'],
  getFileIds: document => [document.fileId],
});
