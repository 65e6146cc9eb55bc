import { createRecordReader } from '../../../domain/records/RecordReader';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import type { CollectionName, RecordOf } from '../../../domain/registry/collections';
import { Emitter } from '../../utils/Emitter';
import type { ReadonlyObservable } from '../../utils/Observable';
import { getEntryWrites, type OutboxEntry } from '../outbox/outboxEntry';
import { RecordCache } from './RecordCache';
import { RecordOverlay } from './RecordOverlay';
import type { RecordQuery } from './recordQuery';

/** What screens read: the record cache, overlaid with the Outbox's predictions. */
export class LocalDatabase {
  /** Emits the collections whose query results may have changed. */
  readonly changes = new Emitter<CollectionName[]>();
  private overlay: RecordOverlay;
  private predictedWrites = new Set<RecordWrite>();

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

  private updateOverlay(entries: OutboxEntry[]): void {
    const previousWrites = this.predictedWrites;
    const writes = entries.flatMap(entry => (entry.rejection ? [] : getEntryWrites(entry)));
    this.predictedWrites = new Set(writes);
    this.overlay = new RecordOverlay(this.cache);
    this.overlay.addPredictions(writes);

    const changedWrites = [
      ...writes.filter(write => !previousWrites.has(write)),
      ...[...previousWrites].filter(write => !this.predictedWrites.has(write)),
    ];
    if (changedWrites.length > 0) {
      this.changes.emit([...new Set(changedWrites.map(write => write.collection))]);
    }
  }
}
