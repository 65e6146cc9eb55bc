import { splitIntoBatches } from '../../domain/splitIntoBatches';
import { yieldToEventLoop } from './yieldToEventLoop';

const TIME_SLICE_MS = 25;

/** Processes items in batches, and yields to touches and rendering after each TIME_SLICE_MS. */
export async function forEachInTimeSlices<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => void,
  batchSize = 250,
): Promise<void> {
  let sliceStartTime = Date.now();
  for (const batch of splitIntoBatches(items, batchSize)) {
    if (Date.now() - sliceStartTime > TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
    processBatch(batch);
  }
}
