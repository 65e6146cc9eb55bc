import {
  FieldValue,
  type DocumentSnapshot,
  type Query,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { CommandError } from '../../../domain/commands/CommandError';
import { parseInput } from '../../../domain/commands/parseInput';
import { isLiveRecord, parseRecord } from '../../../domain/records/parseRecord';
import {
  matchesFilter,
  type RecordFilter,
  type RecordSource,
} from '../../../domain/records/RecordReader';
import { tombstoneSchema } from '../../../domain/records/recordSchemas';
import type { RecordWrite, StoredRecord } from '../../../domain/records/recordWrites';
import {
  getCollectionDefinition,
  type CollectionName,
  type RecordOf,
} from '../../../domain/registry/collections';
import { getDatabase } from './getDatabase';

function getRecordPath(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}

export function parseSnapshot<Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot,
): StoredRecord<Name> | null {
  const data = snapshot.data();
  if (!data) {
    return null;
  }
  data.updatedAt = (data.updatedAt as Timestamp).toMillis();
  const record = parseRecord(collection, data);
  if (!record) {
    throw new Error(`Document ${snapshot.ref.path} does not match the schema of ${collection}`);
  }
  return record;
}

/**
 * Buffers writes until commit, because Firestore requires every read to precede the first write.
 * Reads see the staged writes.
 */
export class RecordTransaction implements RecordSource {
  private readonly committedRecords = new Map<string, StoredRecord | null>();
  private readonly stagedWrites = new Map<string, RecordWrite>();
  private readonly queuedPaths = new Set<string>();
  private queuedRead: Promise<void> | null = null;

  constructor(readonly firestoreTransaction: Transaction) {}

  async loadRecord<Name extends CollectionName>(collection: Name, id: string) {
    const path = getRecordPath(collection, id);
    if (!this.stagedWrites.has(path) && !this.committedRecords.has(path)) {
      await this.enqueueRead(path);
    }
    const record = this.stagedWrites.get(path)?.record ?? this.committedRecords.get(path);
    return record as StoredRecord<Name> | null;
  }

  findRecords<Name extends CollectionName>(collection: Name, filter: RecordFilter<Name>) {
    return this.queryRecords(collection, filter, getDatabase().collection(collection));
  }

  findFirstRecords<Name extends CollectionName>(
    collection: Name,
    filter: RecordFilter<Name>,
    maxCount: number,
  ) {
    return this.queryRecords(
      collection,
      filter,
      getDatabase().collection(collection).limit(maxCount),
    );
  }

  private async queryRecords<Name extends CollectionName>(
    collection: Name,
    filter: RecordFilter<Name>,
    baseQuery: Query,
  ) {
    let query = baseQuery;
    for (const [field, value] of Object.entries(filter)) {
      query = query.where(field, '==', value);
    }
    const ids = new Set<string>();
    for (const snapshot of (await this.firestoreTransaction.get(query)).docs) {
      this.committedRecords.set(snapshot.ref.path, parseSnapshot(collection, snapshot));
      ids.add(snapshot.id);
    }
    for (const write of this.stagedWrites.values()) {
      if (write.collection === collection) {
        ids.add(write.record.id);
      }
    }
    const records: (StoredRecord<Name> | null)[] = await Promise.all(
      [...ids].map(id => this.loadRecord(collection, id)),
    );
    return records
      .filter(isLiveRecord<RecordOf<Name>>)
      .filter(record => matchesFilter(record, filter));
  }

  /** Returns a loaded record as it was before this transaction. */
  getCommittedRecord(collection: CollectionName, id: string): StoredRecord | null {
    return this.committedRecords.get(getRecordPath(collection, id)) ?? null;
  }

  /** A live iterator: it also yields the records that are first staged during iteration. */
  iterateWrites(): IterableIterator<RecordWrite> {
    return this.stagedWrites.values();
  }

  /** However often a record is staged, its version rises by one per transaction. */
  stageWrites(writes: RecordWrite[]): void {
    for (const { collection, record } of writes) {
      const committedRecord = this.getCommittedRecord(collection, record.id);
      if (committedRecord && record.version === 1) {
        throw new CommandError('record_exists', { collection, id: record.id });
      }
      const versionedRecord = {
        ...record,
        version: (committedRecord?.version ?? 0) + 1,
        updatedAt: Date.now(),
      };
      const schema = record.isDeleted
        ? tombstoneSchema
        : getCollectionDefinition(collection).schema;
      this.stagedWrites.set(getRecordPath(collection, record.id), {
        collection,
        record: parseInput(schema, versionedRecord),
      });
    }
  }

  commitWrites(): void {
    for (const [path, { record }] of this.stagedWrites) {
      const reference = getDatabase().doc(path);
      const data = { ...record, updatedAt: FieldValue.serverTimestamp() };
      if (record.version === 1) {
        // create() fails on an existing id, so a client-chosen id cannot overwrite a record.
        this.firestoreTransaction.create(reference, data);
      } else {
        this.firestoreTransaction.set(reference, data);
      }
    }
  }

  /** Concurrent reads share one request, so a command with 100 rows does not make 100. */
  private enqueueRead(path: string): Promise<void> {
    this.queuedPaths.add(path);
    this.queuedRead ??= Promise.resolve().then(() => this.readQueuedRecords());
    return this.queuedRead;
  }

  private async readQueuedRecords(): Promise<void> {
    const references = [...this.queuedPaths].map(path => getDatabase().doc(path));
    this.queuedPaths.clear();
    this.queuedRead = null;
    for (const snapshot of await this.firestoreTransaction.getAll(...references)) {
      const collection = snapshot.ref.parent.id as CollectionName;
      this.committedRecords.set(snapshot.ref.path, parseSnapshot(collection, snapshot));
    }
  }
}
