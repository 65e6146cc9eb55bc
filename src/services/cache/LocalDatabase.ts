import { createRecordReader, type RecordFilter } from '../../../domain/records/RecordReader';
import type { CollectionName, RecordOf } from '../../../domain/registry/collections';
import { Emitter } from '../../utils/Emitter';
import type { ReadonlyObservable } from '../../utils/Observable';
import type { OutboxEntry } from '../outbox/outboxEntry';
import {
  getPredictionLayer,
  listChangedCollections,
  type PredictionLayer,
} from '../outbox/predictionLayer';
import type { Page } from './Page';
import { RecordCache } from './RecordCache';
import { RecordOverlay } from './RecordOverlay';
import type { RecordQuery } from './recordQuery';
import { removeDuplicateRecords } from './removeDuplicateRecords';

interface PageQuery<Name extends CollectionName> {
  where?: RecordFilter<Name>;
  /** Infinity loads the whole collection. */
  minCount: number;
  order: 'ascending' | 'descending';
}

/** What screens read: the record cache, overlaid with the Outbox's predictions. */
export class LocalDatabase {
  /** Emits the collections whose query results may have changed. */
  readonly changes = new Emitter<CollectionName[]>();
  private overlay: RecordOverlay;
  private layers: PredictionLayer[] = [];

  constructor(
    readonly cache: RecordCache,
    outboxEntries: ReadonlyObservable<OutboxEntry[]>,
  ) {
    this.overlay = new RecordOverlay(cache);
    this.updateOverlay(outboxEntries.getValue());
    outboxEntries.subscribe(entries => this.updateOverlay(entries));
    cache.changes.subscribe(collections => this.changes.emit(collections));
  }

  getOverlay(): RecordOverlay {
    return this.overlay;
  }

  findRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name> | null> {
    return createRecordReader(this.overlay).findRecord(collection, id);
  }

  /** The result is unordered. */
  queryRecords<Name extends CollectionName>(
    collection: Name,
    query: RecordQuery<Name> = {},
  ): Promise<RecordOf<Name>[]> {
    return this.overlay.queryRecords(collection, query);
  }

  /** Loads whole partitions, in order, until they hold minCount matches. The items are unordered. */
  async queryPage<Name extends CollectionName>(
    collection: Name,
    { where, minCount, order }: PageQuery<Name>,
  ): Promise<Page<RecordOf<Name>>> {
    const { overlay } = this;
    if (minCount === Infinity) {
      return { items: await overlay.queryRecords(collection, { where }), hasMore: false };
    }

    const partitions = await overlay.listPartitions(collection);
    let items: RecordOf<Name>[] = [];
    for (const partition of order === 'ascending' ? partitions : partitions.reverse()) {
      if (items.length >= minCount) {
        return { items, hasMore: true };
      }
      // A concurrent write can move a record from a partition that has been read.
      items = removeDuplicateRecords(
        items.concat(await overlay.queryRecords(collection, { partition, where })),
      );
    }
    return { items, hasMore: false };
  }

  /** Loads firstPartition and every later partition. The result is unordered. */
  async queryFromPartition<Name extends CollectionName>(
    collection: Name,
    firstPartition: string,
    where: RecordFilter<Name> = {},
  ): Promise<RecordOf<Name>[]> {
    const { overlay } = this;
    const partitions = await overlay.listPartitions(collection);
    const recordLists = await Promise.all(
      partitions
        .filter(partition => partition >= firstPartition)
        .map(partition => overlay.queryRecords(collection, { partition, where })),
    );
    return recordLists.flat();
  }

  private updateOverlay(entries: OutboxEntry[]): void {
    const previousLayers = this.layers;
    const layers = entries.filter(entry => !entry.rejection).map(getPredictionLayer);
    this.layers = layers;

    // A new entry costs only its own records, however many are queued before it.
    const isAppendOnly = previousLayers.every((layer, index) => layer === layers[index]);
    if (!isAppendOnly) {
      this.overlay = new RecordOverlay(this.cache);
    }
    for (const layer of layers.slice(isAppendOnly ? previousLayers.length : 0)) {
      this.overlay.addLayer(layer);
    }

    const changedCollections = listChangedCollections(previousLayers, layers);
    if (changedCollections.length > 0) {
      this.changes.emit(changedCollections);
    }
  }
}
