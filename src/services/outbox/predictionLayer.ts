import type { RecordWrite, StoredRecord } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';
import { getEntryWrites, type OutboxEntry } from './outboxEntry';

/** One Outbox entry's predicted records, by collection and id. */
export type PredictionLayer = Map<CollectionName, Map<string, StoredRecord>>;

const layersByPrediction = new WeakMap<RecordWrite | RecordWrite[], PredictionLayer>();

function createPredictionLayer(writes: RecordWrite[]): PredictionLayer {
  const layer: PredictionLayer = new Map();
  for (const { collection, record } of writes) {
    layer.set(collection, (layer.get(collection) ?? new Map()).set(record.id, record));
  }
  return layer;
}

/** The result keeps its identity until the entry's prediction changes, so an entry is indexed once. */
export function getPredictionLayer(entry: OutboxEntry): PredictionLayer {
  const prediction = entry.type === 'command' ? entry.predictedWrites : entry.write;
  const layer = layersByPrediction.get(prediction) ?? createPredictionLayer(getEntryWrites(entry));
  layersByPrediction.set(prediction, layer);
  return layer;
}

export function hasPredictedRecord(entry: OutboxEntry, recordId: string): boolean {
  return [...getPredictionLayer(entry).values()].some(records => records.has(recordId));
}

/** Returns the collections of the layers that only one of the lists holds. */
export function listChangedCollections(
  previousLayers: PredictionLayer[],
  nextLayers: PredictionLayer[],
): CollectionName[] {
  const previousSet = new Set(previousLayers);
  const nextSet = new Set(nextLayers);
  const changedLayers = [...previousLayers, ...nextLayers].filter(
    layer => previousSet.has(layer) !== nextSet.has(layer),
  );
  return [...new Set(changedLayers.flatMap(layer => [...layer.keys()]))];
}
