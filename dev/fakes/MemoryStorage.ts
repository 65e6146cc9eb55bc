import type { KeyValueStorage } from '../../src/platform/storage';

const MAX_KEY_COUNT = 998;
/** Android cannot read a row that is larger than its cursor window. */
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

function assertKeyCount(keyCount: number): void {
  if (keyCount > MAX_KEY_COUNT) {
    throw new Error(`keyCount must be <= ${MAX_KEY_COUNT}, got ${keyCount}`);
  }
}

/** Has AsyncStorage's limits on keys per call and value size, and can simulate a full disk. */
export class MemoryStorage implements KeyValueStorage {
  isFull = false;
  private readonly values = new Map<string, string>();

  constructor(private readonly maxValueLength = MAX_VALUE_LENGTH) {}

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string) {
    return this.setMany({ [key]: value });
  }

  removeItem(key: string) {
    return this.removeMany([key]);
  }

  async getMany(keys: string[]) {
    assertKeyCount(keys.length);
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    assertKeyCount(Object.keys(entries).length);
    if (Object.values(entries).some(value => value.length > this.maxValueLength)) {
      throw new Error(`value.length must be <= ${this.maxValueLength}`);
    }
    if (this.isFull) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]) {
    assertKeyCount(keys.length);
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async clear() {
    this.values.clear();
  }
}

/** Returns an openStorage function that gives the same storage for the same name. */
export function createMemoryStorageFactory(): (name: string) => MemoryStorage {
  const storagesByName = new Map<string, MemoryStorage>();
  return name => {
    // "files" backs the fake file system, which has no size limit.
    const storage =
      storagesByName.get(name) ?? new MemoryStorage(name === 'files' ? Infinity : MAX_VALUE_LENGTH);
    storagesByName.set(name, storage);
    return storage;
  };
}
