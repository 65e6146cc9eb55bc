import { isLiveRecord } from '../../../domain/records/parseRecord';
import type { RecordFilter, RecordSource } from '../../../domain/records/RecordReader';
import type { RecordWrite, StoredRecord } from '../../../domain/records/recordWrites';
import type { CollectionName, RecordOf, ViewOf } from '../../../domain/registry/collections';
import { RecordCache } from './RecordCache';
import { getRecordPartition, matchesQuery, type RecordQuery } from './recordQuery';

/** Confirmed records overlaid with predicted ones. The higher version wins. */
export class RecordOverlay implements RecordSource {
  private readonly predictionsByCollection = new Map<CollectionName, Map<string, StoredRecord>>();

  constructor(private readonly cache: RecordCache) {}

  addPredictions(writes: RecordWrite[]): void {
    for (const { collection, record } of writes) {
      const predictions = this.predictionsByCollection.get(collection) ?? new Map();
      this.predictionsByCollection.set(collection, predictions.set(record.id, record));
    }
  }

  /** Reads the stored copies of the written records into memory, with one read per collection. */
  async preloadRecords(writes: RecordWrite[]): Promise<void> {
    for (const collection of new Set(writes.map(write => write.collection))) {
      const ids = writes
        .filter(write => write.collection === collection)
        .map(write => write.record.id);
      await this.cache.loadRecords(collection, ids);
    }
  }

  async loadRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<StoredRecord<Name> | null> {
    const [confirmedRecord = null] = await this.cache.loadRecords(collection, [id]);
    const predictedRecord = this.getPredictions(collection).get(id);
    return predictedRecord && isNewer(predictedRecord, confirmedRecord)
      ? predictedRecord
      : confirmedRecord;
  }

  findRecords<Name extends CollectionName>(
    collection: Name,
    filter: RecordFilter<Name>,
    view?: ViewOf<Name>,
  ) {
    return this.queryRecords(collection, { view, where: filter });
  }

  /** Reads the view's index, and no record that lacks a prediction. */
  async listViewIds<Name extends CollectionName>(
    collection: Name,
    view: ViewOf<Name>,
  ): Promise<string[]> {
    const predictions = this.getPredictions(collection);
    const [confirmedIds, ...predictedRecords] = await Promise.all([
      this.cache.listViewIds(collection, view),
      ...[...predictions.keys()].map(id => this.loadRecord(collection, id)),
    ]);
    const predictedIds = (predictedRecords as (StoredRecord<Name> | null)[])
      .filter(isLiveRecord<RecordOf<Name>>)
      .filter(record => matchesQuery(collection, record, { view }))
      .map(record => record.id);
    return [...confirmedIds.filter(id => !predictions.has(id)), ...predictedIds];
  }

  /** In ascending order. */
  async listPartitions(collection: CollectionName): Promise<string[]> {
    const predictedPartitions = [...this.getPredictions(collection).values()]
      .filter(isLiveRecord<RecordOf<CollectionName>>)
      .map(record => getRecordPartition(collection, record));
    const confirmedPartitions = await this.cache.listPartitions(collection);
    return [...new Set([...confirmedPartitions, ...predictedPartitions])].sort();
  }

  async queryRecords<Name extends CollectionName>(
    collection: Name,
    query: RecordQuery<Name>,
  ): Promise<RecordOf<Name>[]> {
    const predictions = [...this.getPredictions(collection).values()];
    // Read first: a record that is confirmed during this query is then in one list or the other.
    const baseRecords = await this.cache.loadRecords(
      collection,
      predictions.map(record => record.id),
    );
    const confirmedMatches = await this.cache.queryRecords(collection, query);

    const newerPredictions = predictions.filter((record, index) =>
      isNewer(record, baseRecords[index]),
    );
    const overlaidIds = new Set(newerPredictions.map(record => record.id));
    return [
      ...confirmedMatches.filter(record => !overlaidIds.has(record.id)),
      ...newerPredictions
        .filter(isLiveRecord<RecordOf<Name>>)
        .filter(record => matchesQuery(collection, record, query)),
    ];
  }

  /** Passes every live record to handleBatch, in batches that are not empty. */
  async streamRecords(
    collection: CollectionName,
    handleBatch: (records: StoredRecord[]) => Promise<void>,
  ): Promise<void> {
    async function handleLiveRecords(records: (StoredRecord | null)[]) {
      const liveRecords = records.filter(isLiveRecord<RecordOf<CollectionName>>);
      if (liveRecords.length > 0) {
        await handleBatch(liveRecords);
      }
    }

    const predictions = this.getPredictions(collection);
    await this.cache.streamRecords(collection, records =>
      handleLiveRecords(records.filter(record => !predictions.has(record.id))),
    );
    await handleLiveRecords(
      await Promise.all([...predictions.keys()].map(id => this.loadRecord(collection, id))),
    );
  }

  private getPredictions<Name extends CollectionName>(collection: Name) {
    return (this.predictionsByCollection.get(collection) ?? new Map()) as Map<
      string,
      StoredRecord<Name>
    >;
  }
}

function isNewer(
  predictedRecord: { version: number },
  confirmedRecord?: { version: number } | null,
): boolean {
  return predictedRecord.version > (confirmedRecord?.version ?? 0);
}
