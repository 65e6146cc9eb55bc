import { z } from 'zod';
import type { Role } from '../account/roles';
import type { SyncedRecord } from './recordSchemas';

/** What Sync status shows about a queued change. */
export interface RecordSummary {
  text: string;
  amount?: number;
}

/** A Firestore composite index: field paths, in order, with their modes. */
export type CompositeIndex = Record<string, 'ASCENDING' | 'DESCENDING' | 'CONTAINS'>;

export interface CollectionDefinition<Value, ViewName extends string> {
  schema: z.ZodType<Value>;
  /** Roles whose phones keep a delta listener on the collection. */
  subscriberRoles: readonly Role[];
  /** Readable by every signed-in user. The rules tests check firestore.rules against this. */
  isPublic?: boolean;
  /** Fields that the phone can filter on without loading the whole collection. */
  indexedFields?: (keyof NoInfer<Value> & string)[];
  /** Named subsets whose ids the phone indexes. A predicate depends on the record alone. */
  views?: Record<ViewName, (record: Value) => boolean>;
  /** The phone loads a list one partition at a time, in name order. The default is updatedAt's week. */
  getPartition?: (record: Value) => string;
  /** Indexes for Firestore queries other than the delta query. */
  compositeIndexes?: CompositeIndex[];
  /** Files that are uploaded with this record as their parent. */
  getFileIds?: (record: Value) => string[];
  getSummary?: (record: Value) => RecordSummary;
}

export function defineCollection<Value extends SyncedRecord, ViewName extends string = never>(
  definition: CollectionDefinition<Value, ViewName>,
): CollectionDefinition<Value, NoInfer<ViewName>> {
  return definition;
}
