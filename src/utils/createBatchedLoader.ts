/** Returns a function that combines the keys of concurrent calls into one call of loadKeys. */
export function createBatchedLoader<Key, Result>(
  loadKeys: (keys: Key[]) => Promise<Result>,
): (keys: Key[]) => Promise<Result> {
  let batch: { keyLists: Key[][]; result: Promise<Result> } | null = null;

  function startBatch() {
    const keyLists: Key[][] = [];
    const result = Promise.resolve().then(() => {
      batch = null;
      return loadKeys(keyLists.flat());
    });
    return { keyLists, result };
  }

  return keys => {
    batch ??= startBatch();
    batch.keyLists.push(keys);
    return batch.result;
  };
}
