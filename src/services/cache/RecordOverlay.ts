import { isLiveRecord } from '../../../domain/records/parseRecord';
import type { RecordFilter, RecordSource } from '../../../domain/records/RecordReader';
import type { RecordWrite, StoredRecord } from '../../../domain/records/recordWrites';
import type { CollectionName, RecordOf, ViewOf } from '../../../domain/registry/collections';
import type { PredictionLayer } from '../outbox/predictionLayer';
import { RecordCache } from './RecordCache';
import { getRecordPartition, matchesQuery, type RecordQuery } from './recordQuery';

/** Confirmed records overlaid with predicted ones. The higher version wins. */
export class RecordOverlay implements RecordSource {
  private readonly predictionsByCollection: PredictionLayer = new Map();

  constructor(private readonly cache: RecordCache) {}

  /** Replaces any earlier prediction of the same records. */
  addLayer(layer: PredictionLayer): void {
    for (const [collection, records] of layer) {
      const predictions = this.getPredictions(collection);
      records.forEach((record, id) => predictions.set(id, record));
      this.predictionsByCollection.set(collection, predictions);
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
    const predictions = await this.loadNewerPredictions(collection);
    const confirmedIds = await this.cache.listViewIds(collection, view);
    return [
      ...confirmedIds.filter(id => !predictions.has(id)),
      ...filterPredictions(collection, predictions, { view }).map(record => record.id),
    ];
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
    const predictions = await this.loadNewerPredictions(collection);
    const confirmedMatches = await this.cache.queryRecords(collection, query);
    return [
      ...confirmedMatches.filter(record => !predictions.has(record.id)),
      ...filterPredictions(collection, predictions, query),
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

    const predictions = new Map(this.getPredictions(collection));
    await this.cache.streamRecords(collection, records =>
      handleLiveRecords(records.filter(record => !predictions.has(record.id))),
    );
    await handleLiveRecords(
      await Promise.all([...predictions.keys()].map(id => this.loadRecord(collection, id))),
    );
  }

  /** Call this before the cache's query: a record that is confirmed meanwhile is then in either result. */
  private async loadNewerPredictions<Name extends CollectionName>(collection: Name) {
    const predictions = new Map(this.getPredictions(collection));
    for (const record of await this.cache.loadRecords(collection, [...predictions.keys()])) {
      if (record && !isNewer(predictions.get(record.id)!, record)) {
        predictions.delete(record.id);
      }
    }
    return predictions;
  }

  private getPredictions<Name extends CollectionName>(collection: Name) {
    return (this.predictionsByCollection.get(collection) ?? new Map()) as Map<
      string,
      StoredRecord<Name>
    >;
  }
}

function filterPredictions<Name extends CollectionName>(
  collection: Name,
  predictions: Map<string, StoredRecord<Name>>,
  query: RecordQuery<Name>,
): RecordOf<Name>[] {
  return [...predictions.values()]
    .filter(isLiveRecord<RecordOf<Name>>)
    .filter(record => matchesQuery(collection, record, query));
}

function isNewer(
  predictedRecord: { version: number },
  confirmedRecord?: { version: number } | null,
): boolean {
  return predictedRecord.version > (confirmedRecord?.version ?? 0);
}
