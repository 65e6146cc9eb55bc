import { z } from 'zod';
import { defineCollection } from '../records/defineCollection';
import { syncedRecordSchema } from '../records/recordSchemas';
import { businessSchema } from './business';

/** The fields of a business that every signed-in user may read. */
export const publicBusinessSchema = businessSchema.pick({
  id: true,
  kind: true,
  name: true,
  phone: true,
  landmark: true,
  lat: true,
  lng: true,
  services: true,
  openingHours: true,
  isMobile: true,
  ratingAvg: true,
  ratingCount: true,
});

export const directoryEntrySchema = syncedRecordSchema.extend({
  ...publicBusinessSchema.shape,
  geohash: z.string(),
});
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

export const directoryEntriesCollection = defineCollection({
  schema: directoryEntrySchema,
  subscriberRoles: [],
  isPublic: true,
  compositeIndexes: [{ kind: 'ASCENDING', geohash: 'ASCENDING' }],
});
