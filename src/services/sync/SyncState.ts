import { z } from 'zod';
import type { CollectionName } from '../../../domain/registry/collections';
import type { KeyValueStorage } from '../../platform/storage';
import { Mutex } from '../../utils/Mutex';
import { Observable } from '../../utils/Observable';
import { parseJson } from '../../utils/parseJson';

const STORAGE_KEY = 'syncState';

const cursorSchema = z.object({
  /** Server time. Every change before it, in these scopes, is in the cache. */
  time: z.number(),
  scopes: z.array(z.string()),
});
export type SyncCursor = z.infer<typeof cursorSchema>;

const syncStateSchema = z.object({
  /** The scopes whose records the cache may hold. */
  scopes: z.array(z.string()),
  cursors: z.record(z.string(), cursorSchema),
  lastSyncedAt: z.number().nullable(),
  /** Server time minus device time, at the last connection. */
  clockOffsetMs: z.number(),
});
type SyncStateValues = z.infer<typeof syncStateSchema>;

/** Download progress, stored beside the record cache so that both are cleared together. */
export class SyncState {
  readonly values = new Observable<SyncStateValues>({
    scopes: [],
    cursors: {},
    lastSyncedAt: null,
    clockOffsetMs: 0,
  });
  private readonly mutex = new Mutex();

  constructor(private readonly storage: KeyValueStorage) {}

  async loadValues(): Promise<void> {
    const storedValues = parseJson(await this.storage.getItem(STORAGE_KEY), syncStateSchema);
    if (storedValues) {
      this.values.setValue(storedValues);
    }
  }

  getCursor(collection: CollectionName): SyncCursor | undefined {
    return this.values.getValue().cursors[collection];
  }

  saveCursor(collection: CollectionName, cursor: SyncCursor): Promise<void> {
    return this.updateValues({
      cursors: { ...this.values.getValue().cursors, [collection]: cursor },
    });
  }

  /** Drops revoked scopes from the cursors, so a scope that is granted again is downloaded again. */
  saveScopes(scopes: string[]): Promise<void> {
    const cursors = Object.entries(this.values.getValue().cursors).map(([collection, cursor]) => [
      collection,
      { ...cursor, scopes: cursor.scopes.filter(scope => scopes.includes(scope)) },
    ]);
    return this.updateValues({ scopes, cursors: Object.fromEntries(cursors) });
  }

  updateValues(changes: Partial<SyncStateValues>): Promise<void> {
    this.values.setValue({ ...this.values.getValue(), ...changes });
    return this.mutex.runExclusive(() =>
      this.storage.setItem(STORAGE_KEY, JSON.stringify(this.values.getValue())),
    );
  }

  waitForWrites(): Promise<void> {
    return this.mutex.runExclusive(async () => undefined);
  }
}
