import { z } from 'zod';
import { collectionNameSchema } from '../outbox/outboxEntry';

export const uploadEntrySchema = z.object({
  formatVersion: z.literal(1),
  /** The file id. */
  id: z.string(),
  sequence: z.number(),
  /** null until a saved record references the file. */
  parent: z.object({ collection: collectionNameSchema, id: z.string() }).nullable(),
  chunkCount: z.number(),
  sentChunkCount: z.number(),
  attemptCount: z.number(),
  isRejected: z.boolean(),
});
export type UploadEntry = z.infer<typeof uploadEntrySchema>;
