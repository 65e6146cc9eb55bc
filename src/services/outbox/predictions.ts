import { CommandError } from '../../../domain/commands/CommandError';
import { executeCommand } from '../../../domain/commands/executeCommand';
import { createRecordReader } from '../../../domain/records/RecordReader';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';
import { RecordCache } from '../cache/RecordCache';
import { RecordOverlay } from '../cache/RecordOverlay';
import type { CommandEntry, OutboxEntry } from './outboxEntry';
import { getPredictionLayer } from './predictionLayer';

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

/** True when, in one of the collections, the cache has reached a version that an unsent command predicted. */
export async function hasStalePrediction(
  cache: RecordCache,
  entries: OutboxEntry[],
  collections: CollectionName[],
): Promise<boolean> {
  const layers = entries.filter(canRecomputePrediction).map(getPredictionLayer);
  for (const collection of collections) {
    const records = layers.flatMap(layer => [...(layer.get(collection)?.values() ?? [])]);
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
      overlay.addLayer(getPredictionLayer(entry));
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
    const updatedEntry = { ...entry, predictedWrites };
    overlay.addLayer(getPredictionLayer(updatedEntry));
    updatedEntries.push(updatedEntry);
  }
  return updatedEntries;
}
