import { z } from 'zod';
import { VEHICLE_OWNER_ROLES } from '../account/roles';
import { LIMITS } from '../limits';
import { defineCollection } from '../records/defineCollection';
import { idSchema, noteSchema, timestampSchema } from '../records/fieldSchemas';
import { personalRecordSchema, type PersonalRecord } from '../records/recordSchemas';

/** An alert that no other record implies. Service and document alerts are derived, never stored. */
export const storedAlertSchema = personalRecordSchema.extend({
  vehicleId: idSchema,
  kind: z.enum(['fault_code', 'problem']),
  /** A diagnostic trouble code, such as P0133; null for a reported problem. */
  code: z.string().max(LIMITS.referenceLength).nullable(),
  description: noteSchema.min(1),
  /** The service request made from this alert. Completing that job closes the alert. */
  jobId: idSchema.nullable(),
  resolved: z.boolean(),
  createdAt: timestampSchema,
});
export type StoredAlert = z.infer<typeof storedAlertSchema>;

/** An alert's content, whether or not it is stored yet. */
export type AlertFields = Omit<StoredAlert, keyof PersonalRecord> & { id: string };

export const healthAlertsCollection = defineCollection({
  schema: storedAlertSchema,
  subscriberRoles: VEHICLE_OWNER_ROLES,
  indexedFields: ['vehicleId'],
  getSummary: alert => ({ text: alert.description }),
});
