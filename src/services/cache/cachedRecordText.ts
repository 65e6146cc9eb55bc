import { parseRecord } from '../../../domain/records/parseRecord';
import type { RecordWrite, StoredRecord } from '../../../domain/records/recordWrites';
import { getSchemaRevision } from '../../../domain/records/schemaRevision';
import type { CollectionName } from '../../../domain/registry/collections';

// Validation is four fifths of the time to load a record, so it is done once, when the record is
// stored, and again only after a release has added fields to its schema.

interface CachedRecord {
  /** As the server sent it, including fields that this release lacks. */
  record: StoredRecord;
  /** The field count of a schema that the record satisfied without defaults; otherwise null. */
  validatedFieldCount: number | null;
}

function containsValues(source: unknown, expected: unknown): boolean {
  if (typeof expected !== 'object' || expected === null || source === undefined) {
    return source === expected;
  }
  return Object.entries(expected).every(([key, value]) =>
    containsValues((source as Record<string, unknown>)[key], value),
  );
}

export function encodeCachedRecord(
  { collection, record }: RecordWrite,
  parsedRecord: StoredRecord | null,
): string {
  const validatedFieldCount = containsValues(record, parsedRecord)
    ? getSchemaRevision(collection)
    : null;
  return JSON.stringify({ record, validatedFieldCount } satisfies CachedRecord);
}

/** Throws when text is corrupt. Returns null when the record fails this release's schema. */
export function decodeCachedRecord(collection: CollectionName, text: string): StoredRecord | null {
  const { record, validatedFieldCount }: CachedRecord = JSON.parse(text);
  return validatedFieldCount === getSchemaRevision(collection)
    ? record
    : parseRecord(collection, record);
}
