import type { MutationResult } from '../../../domain/commands/protocol';
import { LIMITS } from '../../../domain/limits';
import type { ReadonlyObservable } from '../../utils/Observable';
import { RecordCache } from '../cache/RecordCache';
import { PersistentQueue } from '../sync/PersistentQueue';
import type { StepResult } from '../sync/QueueWorker';
import { getRetryDelayMs, MAX_ATTEMPT_COUNT } from '../sync/retryPolicy';
import type { MutationTransport } from '../sync/transports';
import { buildCommandRequest } from './buildCommandRequest';
import { findHeldEntries } from './findHeldEntries';
import { Outbox } from './Outbox';
import { claimEntry, getEntryWrites, type OutboxEntry } from './outboxEntry';

interface OutboxSenderOptions {
  outbox: Outbox;
  cache: RecordCache;
  transport: MutationTransport;
  isOnline: ReadonlyObservable<boolean>;
}

/** Keeps a batch of large commands, such as a stock import, within the request timeout. */
const MAX_BATCH_WRITE_COUNT = 3000;
/** After a failed attempt, the connection may be too slow for a large response. */
const MAX_RETRY_WRITE_COUNT = 300;

/** Always keeps the first entry. */
function limitWriteCount(entries: OutboxEntry[]): OutboxEntry[] {
  const maxWriteCount = entries[0]?.attemptCount ? MAX_RETRY_WRITE_COUNT : MAX_BATCH_WRITE_COUNT;
  let writeCount = 0;
  return entries.filter((entry, index) => {
    writeCount += getEntryWrites(entry).length;
    return index === 0 || writeCount <= maxWriteCount;
  });
}

/** Returns the next record write alone, or the next run of consecutive commands. */
function selectBatch(entries: OutboxEntry[]): OutboxEntry[] {
  const heldEntries = findHeldEntries(entries);
  const candidates = limitWriteCount(
    entries
      .filter(entry => !entry.rejection && !heldEntries.has(entry))
      .slice(0, LIMITS.commandBatchSize),
  );
  const recordIndex = candidates.findIndex(entry => entry.type === 'record');
  return recordIndex === -1 ? candidates : candidates.slice(0, Math.max(recordIndex, 1));
}

/** Sends Outbox entries in order, and stores their results. */
export class OutboxSender {
  private readonly queue: PersistentQueue<OutboxEntry>;

  constructor(private readonly options: OutboxSenderOptions) {
    this.queue = options.outbox.queue;
  }

  async sendNextBatch(): Promise<StepResult> {
    const batch = await this.queue.mutex.runExclusive(() => this.claimBatch());
    if (batch.length === 0) {
      return 'idle';
    }

    const results = await this.sendBatch(batch).catch(() => null);
    return this.queue.mutex.runExclusive(() =>
      results ? this.applyResults(results) : this.recordFailedAttempt(batch),
    );
  }

  private async claimBatch(): Promise<OutboxEntry[]> {
    const batch = selectBatch(this.queue.getEntries());
    if (batch.some(entry => entry.attemptCount >= MAX_ATTEMPT_COUNT)) {
      return [];
    }
    if (batch.every(entry => this.options.outbox.preclaimedEntries.delete(entry))) {
      return batch;
    }
    const claimedEntries = batch.map(claimEntry);
    await this.queue.saveEntries(claimedEntries);
    return claimedEntries;
  }

  private async sendBatch(batch: OutboxEntry[]): Promise<MutationResult[]> {
    const { transport } = this.options;
    const [firstEntry] = batch;
    if (firstEntry?.type === 'record') {
      return [await transport.sendRecord(firstEntry.id, firstEntry.write)];
    }
    const commandEntries = batch.filter(entry => entry.type === 'command');
    return transport.sendCommands(commandEntries.map(buildCommandRequest));
  }

  private async recordFailedAttempt(batch: OutboxEntry[]): Promise<StepResult> {
    // Time offline uses no attempts; reconnecting restarts the worker.
    if (!this.options.isOnline.getValue()) {
      return 'idle';
    }
    const entries = batch
      .flatMap(({ id }) => this.queue.findEntry(id) ?? [])
      .map(entry => ({ ...entry, attemptCount: entry.attemptCount + 1 }));
    await this.queue.saveEntries(entries);
    return { retryDelayMs: getRetryDelayMs(entries[0]?.attemptCount ?? 1) };
  }

  private async applyResults(results: MutationResult[]): Promise<StepResult> {
    // Records first: a crash in between replays the entry, where the reverse order would hide it.
    await this.options.cache.mergeRecords(results.flatMap(result => result.writes));
    await this.queue.removeEntries(
      results.filter(result => !result.rejection).map(result => result.id),
    );

    const rejectedResults = results.filter(result => result.rejection);
    for (const result of rejectedResults) {
      await this.rejectEntry(result);
    }
    if (rejectedResults.length > 0) {
      await this.options.outbox.refreshPredictions();
    }
    return 'processed';
  }

  /** An entry that failed because an earlier one in its batch did is held instead. */
  private async rejectEntry({ id, rejection }: MutationResult): Promise<void> {
    const entry = this.queue.findEntry(id);
    if (entry) {
      const isHeld = findHeldEntries(this.queue.getEntries()).has(entry);
      await this.queue.saveEntries([
        { ...entry, isOutcomeUnknown: false, rejection: isHeld ? null : rejection },
      ]);
    }
  }
}
