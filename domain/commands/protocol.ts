import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, timestampSchema } from '../records/fieldSchemas';
import type { RecordWrite } from '../records/recordWrites';
import type { Rejection } from './CommandError';

const commandRequestSchema = z.object({
  id: idSchema.max(LIMITS.shortIdLength),
  name: z.string().max(LIMITS.nameLength),
  input: z.unknown(),
  occurredAt: timestampSchema,
  /** Rises with each send of this command, so the server can recognise a copy that arrives late. */
  sendCount: z.number().int().positive().default(1),
  /** Records that the command is expected to update. The server reads them in one request. */
  prefetchKeys: z
    .array(z.object({ collection: z.string().max(LIMITS.nameLength), id: idSchema }))
    .max(LIMITS.prefetchKeyCount)
    .default([]),
});
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export const commandBatchSchema = z.object({
  /** The account whose Outbox holds the commands; it must equal the token's uid. */
  accountId: idSchema,
  requests: z.array(commandRequestSchema).min(1).max(LIMITS.commandBatchSize),
});
export type CommandBatch = z.infer<typeof commandBatchSchema>;

/** The outcome of one Outbox entry. writes holds the server's records that the caller may read. */
export interface MutationResult {
  id: string;
  rejection: Rejection | null;
  writes: RecordWrite[];
}

export interface CallableResponse<Output> {
  output: Output;
  writes: RecordWrite[];
}
