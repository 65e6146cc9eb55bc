import type { RecordWrite, StoredRecord } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';

/** Converts a Firestore document's data to the stored form, with updatedAt in epoch milliseconds. */
export function decodeDocument(
  collection: CollectionName,
  data: Record<string, unknown>,
): RecordWrite {
  const updatedAt = (data.updatedAt as { toMillis(): number }).toMillis();
  // RecordCache validates the record when it reads it, and keeps fields that this release lacks.
  return { collection, record: { ...data, updatedAt } as StoredRecord };
}
