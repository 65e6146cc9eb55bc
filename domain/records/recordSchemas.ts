import { z } from 'zod';
import { idSchema, timestampSchema } from './fieldSchemas';

/** The fields of every synced record. */
export const syncedRecordSchema = z.object({
  id: idSchema,
  version: z.number().int().positive(),
  updatedAt: timestampSchema,
  isDeleted: z.literal(false),
  readScopes: z.array(z.string()),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** A record that its owner writes to Firestore directly. */
export const personalRecordSchema = syncedRecordSchema.extend({ ownerId: idSchema });
export type PersonalRecord = z.infer<typeof personalRecordSchema>;

/** A deleted record. It keeps readScopes so that delta listeners receive the deletion. */
export const tombstoneSchema = syncedRecordSchema.extend({ isDeleted: z.literal(true) });
export type Tombstone = z.infer<typeof tombstoneSchema>;
