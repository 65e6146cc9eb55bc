import { CommandError } from '../../../domain/commands/CommandError';
import { executeCommand } from '../../../domain/commands/executeCommand';
import { createRecordReader } from '../../../domain/records/RecordReader';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import { RecordCache } from '../cache/RecordCache';
import { RecordOverlay } from '../cache/RecordOverlay';
import { getEntryWrites, type CommandEntry, type OutboxEntry } from './outboxEntry';

/**
 * Executes a command against local data. Returns no writes when a record is missing locally, and
 * throws any other CommandError.
 */
export async function predictCommand(
  overlay: RecordOverlay,
  accountId: string,
  entry: CommandEntry,
): Promise<RecordWrite[]> {
  const reader = createRecordReader(overlay);
  try {
    const actor = await reader.getRecord('profiles', accountId);
    const context = { ...reader, actor, commandId: entry.id, occurredAt: entry.occurredAt };
    const writes = await executeCommand(entry.name, entry.input, context);
    await assertNewIds(overlay, writes);
    return writes;
  } catch (error) {
    if (error instanceof CommandError && error.code === 'record_not_found') {
      return [];
    }
    throw error;
  }
}

async function assertNewIds(overlay: RecordOverlay, writes: RecordWrite[]): Promise<void> {
  await overlay.preloadRecords(writes);
  for (const { collection, record } of writes) {
    if (record.version === 1 && (await overlay.loadRecord(collection, record.id))) {
      throw new CommandError('record_exists', { collection, id: record.id });
    }
  }
}

/** The cache may already hold the result of a sent command, so executing it again could double it. */
function canRecomputePrediction(entry: OutboxEntry): entry is CommandEntry {
  return entry.type === 'command' && !entry.rejection && !entry.isOutcomeUnknown;
}

/** True when the cache has reached a version that an unsent command predicted. */
export async function hasStalePrediction(
  cache: RecordCache,
  entries: OutboxEntry[],
): Promise<boolean> {
  const writes = entries.filter(canRecomputePrediction).flatMap(entry => entry.predictedWrites);
  for (const collection of new Set(writes.map(write => write.collection))) {
    const records = writes
      .filter(write => write.collection === collection)
      .map(write => write.record);
    const confirmedRecords = await cache.loadRecords(
      collection,
      records.map(record => record.id),
    );
    if (
      records.some((record, index) => record.version <= (confirmedRecords[index]?.version ?? 0))
    ) {
      return true;
    }
  }
  return false;
}

/** Executes the unsent commands again, in order, and returns them with their new predictions. */
export async function recomputePredictions(
  cache: RecordCache,
  accountId: string,
  entries: OutboxEntry[],
): Promise<CommandEntry[]> {
  const overlay = new RecordOverlay(cache);
  const updatedEntries: CommandEntry[] = [];

  for (const entry of entries.filter(candidate => !candidate.rejection)) {
    if (!canRecomputePrediction(entry)) {
      overlay.addPredictions(getEntryWrites(entry));
      continue;
    }
    // A command that now fails locally stays queued: only the server rejects an accepted entry.
    const predictedWrites = await predictCommand(overlay, accountId, entry).catch(
      (error: unknown) => {
        if (error instanceof CommandError) {
          return [];
        }
        throw error;
      },
    );
    overlay.addPredictions(predictedWrites);
    updatedEntries.push({ ...entry, predictedWrites });
  }
  return updatedEntries;
}
