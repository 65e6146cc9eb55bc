import { z } from 'zod';
import { ROLES } from '../account/roles';
import { defineCollection } from '../records/defineCollection';
import { idSchema, timestampSchema } from '../records/fieldSchemas';
import { getWeekPartition } from '../records/partitions';
import { syncedRecordSchema } from '../records/recordSchemas';

const notificationSchema = syncedRecordSchema.extend({
  /** The event, in snake_case. The phone translates it with parameters. */
  type: z.string(),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
  subjectCollection: z.string(),
  subjectId: idSchema,
  actorId: idSchema,
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type NotificationRecord = z.infer<typeof notificationSchema>;

export const notificationsCollection = defineCollection({
  schema: notificationSchema,
  subscriberRoles: ROLES,
  getPartition: notification => getWeekPartition(notification.createdAt),
});
