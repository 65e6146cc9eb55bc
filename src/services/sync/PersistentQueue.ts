import { z } from 'zod';
import { splitIntoBatches } from '../../../domain/splitIntoBatches';
import type { KeyValueStorage } from '../../platform/storage';
import { Mutex } from '../../utils/Mutex';
import { Observable } from '../../utils/Observable';
import { parseJson } from '../../utils/parseJson';

const STORAGE_BATCH_SIZE = 500;

interface QueueEntry {
  id: string;
  sequence: number;
}

/** An ordered list with one storage key per entry. A change is on disk before it is observable. */
export class PersistentQueue<Entry extends QueueEntry> {
  readonly entries = new Observable<Entry[]>([]);
  /** Keys of stored entries that fail the schema. They stay on disk until the user discards them. */
  readonly corruptKeys = new Observable<string[]>([]);
  /** Hold this while reading entries in order to change them. */
  readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly schema: z.ZodType<Entry>,
  ) {}

  async loadEntries(): Promise<void> {
    const entries: Entry[] = [];
    const corruptKeys: string[] = [];
    for (const keys of splitIntoBatches(await this.storage.getAllKeys(), STORAGE_BATCH_SIZE)) {
      for (const [key, text] of Object.entries(await this.storage.getMany(keys))) {
        const entry = parseJson(text, this.schema);
        if (entry) {
          entries.push(entry);
        } else {
          corruptKeys.push(key);
        }
      }
    }
    this.publishEntries(entries);
    this.corruptKeys.setValue(corruptKeys);
  }

  getEntries(): Entry[] {
    return this.entries.getValue();
  }

  findEntry(id: string): Entry | undefined {
    return this.getEntries().find(entry => entry.id === id);
  }

  getNextSequence(): number {
    return (this.getEntries().at(-1)?.sequence ?? 0) + 1;
  }

  /** Adds the entries, or replaces those with the same id. */
  async saveEntries(entries: Entry[]): Promise<void> {
    for (const batch of splitIntoBatches(entries, STORAGE_BATCH_SIZE)) {
      const textById = Object.fromEntries(batch.map(entry => [entry.id, JSON.stringify(entry)]));
      await this.storage.setMany(textById);
      this.publishEntries([
        ...this.getEntries().filter(entry => !(entry.id in textById)),
        ...batch,
      ]);
    }
  }

  async removeEntries(ids: string[]): Promise<void> {
    for (const batch of splitIntoBatches(ids, STORAGE_BATCH_SIZE)) {
      await this.storage.removeMany(batch);
      this.publishEntries(this.getEntries().filter(entry => !batch.includes(entry.id)));
    }
  }

  async removeAllEntries(): Promise<void> {
    await this.storage.clear();
    this.publishEntries([]);
  }

  async removeCorruptEntries(): Promise<void> {
    await this.removeEntries(this.corruptKeys.getValue());
    this.corruptKeys.setValue([]);
  }

  private publishEntries(entries: Entry[]): void {
    this.entries.setValue(entries.sort((first, second) => first.sequence - second.sequence));
  }
}
