import { z } from 'zod';
import { rejectionSchema } from '../../../domain/commands/CommandError';
import type { RecordSummary } from '../../../domain/records/defineCollection';
import { parseRecord } from '../../../domain/records/parseRecord';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import { sumSchemaRevisions } from '../../../domain/records/schemaRevision';
import {
  getCollectionDefinition,
  isCollectionName,
  type CollectionName,
} from '../../../domain/registry/collections';
import { isCommandName, type CommandName } from '../../../domain/registry/commands';
import { createId } from '../../utils/createId';

const OUTBOX_FORMAT_VERSION = 1;

export const collectionNameSchema = z.custom<CollectionName>(
  name => typeof name === 'string' && isCollectionName(name),
);

const recordWriteSchema = z
  .object({ collection: collectionNameSchema, record: z.record(z.string(), z.unknown()) })
  .transform(({ collection, record }) => ({ collection, record: parseRecord(collection, record) }))
  .pipe(z.custom<RecordWrite>(write => (write as { record: unknown }).record !== null));

const entryFieldsSchema = z.object({
  formatVersion: z.literal(OUTBOX_FORMAT_VERSION),
  /** The idempotency key: a command's id, or a record write's mutationId. */
  id: z.string(),
  sequence: z.number(),
  occurredAt: z.number(),
  /** Failed sends since the last reconnect or retry. */
  attemptCount: z.number(),
  /** Every send so far. It is never reset. */
  sendCount: z.number(),
  /** True from the first send until a response arrives. The entry may have committed meanwhile. */
  isOutcomeUnknown: z.boolean(),
  rejection: rejectionSchema.nullable(),
  /** Ids of the records that the entry creates. Entries that name them depend on this one. */
  createdIds: z.array(z.string()),
  summary: z.object({ text: z.string(), amount: z.number().optional() }).nullable(),
});

function hasWriteShape(value: unknown): boolean {
  const { collection = '', record } = (value ?? {}) as Partial<RecordWrite>;
  return isCollectionName(collection) && typeof record?.id === 'string';
}

// A prediction is derived data, so an unreadable one must not make the command unreadable.
const predictedWritesSchema = z.array(recordWriteSchema).catch([]);
/** For predictions that this release's schemas produced. Validating a queued import would delay the start. */
const currentWritesSchema = z.array(z.custom<RecordWrite>(hasWriteShape)).catch([]);

const commandEntrySchema = entryFieldsSchema
  .extend({
    type: z.literal('command'),
    name: z.custom<CommandName>(name => typeof name === 'string' && isCommandName(name)),
    input: z.record(z.string(), z.unknown()),
    predictedWrites: currentWritesSchema,
    /** sumSchemaRevisions in the release that stored predictedWrites. */
    schemaRevision: z.number().default(0),
  })
  .transform(entry => {
    const schemaRevision = sumSchemaRevisions();
    return entry.schemaRevision === schemaRevision
      ? entry
      : {
          ...entry,
          schemaRevision,
          predictedWrites: predictedWritesSchema.parse(entry.predictedWrites),
        };
  });
export type CommandEntry = z.infer<typeof commandEntrySchema>;

const recordEntrySchema = entryFieldsSchema.extend({
  type: z.literal('record'),
  op: z.enum(['create', 'update', 'delete']),
  write: recordWriteSchema,
});
export type RecordEntry = z.infer<typeof recordEntrySchema>;

export const outboxEntrySchema = z.discriminatedUnion('type', [
  commandEntrySchema,
  recordEntrySchema,
]);
export type OutboxEntry = CommandEntry | RecordEntry;

export function createEntryFields(
  sequence: number,
  occurredAt: number,
): z.infer<typeof entryFieldsSchema> {
  return {
    formatVersion: OUTBOX_FORMAT_VERSION,
    id: createId(),
    sequence,
    occurredAt,
    attemptCount: 0,
    sendCount: 0,
    isOutcomeUnknown: false,
    rejection: null,
    createdIds: [],
    summary: null,
  };
}

export function getEntryWrites(entry: OutboxEntry): RecordWrite[] {
  return entry.type === 'command' ? entry.predictedWrites : [entry.write];
}

export function getCreatedIds(writes: RecordWrite[]): string[] {
  return writes.filter(write => write.record.version === 1).map(write => write.record.id);
}

export function getWriteSummary(write: RecordWrite | undefined): RecordSummary | null {
  if (!write || write.record.isDeleted) {
    return null;
  }
  return getCollectionDefinition(write.collection).getSummary?.(write.record) ?? null;
}

export function isEntryForRecord(
  entry: OutboxEntry,
  { collection, record }: RecordWrite,
): entry is RecordEntry {
  return (
    entry.type === 'record' &&
    entry.write.collection === collection &&
    entry.write.record.id === record.id
  );
}

/** Marks an entry as sent. The result must be on disk before the request leaves. */
export function claimEntry(entry: OutboxEntry): OutboxEntry {
  return { ...entry, isOutcomeUnknown: true, sendCount: entry.sendCount + 1 };
}
