import { CommandError } from '../../../domain/commands/CommandError';
import { parseInput } from '../../../domain/commands/parseInput';
import type { RecordSummary } from '../../../domain/records/defineCollection';
import {
  deleteRecord,
  type RecordFields,
  type RecordWrite,
} from '../../../domain/records/recordWrites';
import { sumSchemaRevisions } from '../../../domain/records/schemaRevision';
import { getUserScope } from '../../../domain/records/scopes';
import {
  COLLECTION_NAMES,
  getCollectionDefinition,
  type CollectionName,
  type PersonalCollectionName,
} from '../../../domain/registry/collections';
import type { CommandInput, CommandName } from '../../../domain/registry/commands';
import { LocalDatabase } from '../cache/LocalDatabase';
import { PersistentQueue } from '../sync/PersistentQueue';
import { findDependentEntries } from './findHeldEntries';
import {
  claimEntry,
  createEntryFields,
  getCreatedIds,
  getWriteSummary,
  isEntryForRecord,
  type CommandEntry,
  type OutboxEntry,
  type RecordEntry,
} from './outboxEntry';
import { hasStalePrediction, predictCommand, recomputePredictions } from './predictions';

export type PersonalFields<Name extends PersonalCollectionName> = Omit<
  RecordFields<Name>,
  'ownerId' | 'readScopes'
>;

interface OutboxOptions {
  accountId: string;
  queue: PersistentQueue<OutboxEntry>;
  database: LocalDatabase;
  getCurrentTime(): number;
}

/** Accepts an account's changes. Each method resolves once its entry is on disk. */
export class Outbox {
  readonly queue: PersistentQueue<OutboxEntry>;
  /** Entries that were stored already marked as sent, which OutboxSender need not store again. */
  readonly preclaimedEntries = new WeakSet<OutboxEntry>();
  isSenderRunning = false;
  /** Starts full, because the previous run can have ended between a merge and its check. */
  private readonly uncheckedCollections = new Set(COLLECTION_NAMES);

  constructor(private readonly options: OutboxOptions) {
    this.queue = options.queue;
  }

  /** Throws a CommandError, and queues nothing, when local data already shows a rule violation. */
  submitCommand<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<void> {
    return this.submitCommands(name, [input]);
  }

  /** Queues one command per input. None is sent until all are queued, so responses cannot delay the rest. */
  submitCommands<Name extends CommandName>(
    name: Name,
    inputs: CommandInput<Name>[],
    onQueued?: (input: CommandInput<Name>) => void,
  ): Promise<void> {
    return this.queue.mutex.runExclusive(async () => {
      for (const input of inputs) {
        await this.enqueueCommand(await this.createCommandEntry(name, input));
        onQueued?.(input);
      }
    });
  }

  /** Creates or replaces a personal record. */
  saveRecord<Name extends PersonalCollectionName>(
    collection: Name,
    fields: PersonalFields<Name> & { id: string },
  ): Promise<void> {
    const { accountId, database } = this.options;
    return this.queue.mutex.runExclusive(async () => {
      const currentRecord = await database.getOverlay().loadRecord(collection, fields.id);
      if (currentRecord?.isDeleted) {
        throw new CommandError('record_deleted', { collection, id: fields.id });
      }
      const record = parseInput(getCollectionDefinition(collection).schema, {
        ...fields,
        ownerId: accountId,
        readScopes: [getUserScope(accountId)],
        version: (currentRecord?.version ?? 0) + 1,
        updatedAt: currentRecord?.updatedAt ?? 0,
        isDeleted: false,
      });
      const write = { collection, record };
      await this.enqueueWrite(currentRecord ? 'update' : 'create', write, getWriteSummary(write));
    });
  }

  removeRecord(collection: PersonalCollectionName, id: string): Promise<void> {
    return this.queue.mutex.runExclusive(async () => {
      const record = await this.options.database.findRecord(collection, id);
      if (record) {
        await this.enqueueWrite(
          'delete',
          deleteRecord(collection, record),
          getWriteSummary({ collection, record }),
        );
      }
    });
  }

  /** Queues a rejected entry again. A record edit is applied over the server's version. */
  retryEntry(id: string): Promise<void> {
    return this.resolveRejectedEntry(id, entry =>
      this.queue.saveEntries([{ ...entry, rejection: null, attemptCount: 0 }]),
    );
  }

  /** Removes a rejected entry, and the entries that depend on a record that it would have created. */
  discardEntry(id: string): Promise<void> {
    return this.resolveRejectedEntry(id, entry => {
      const dependentEntries = findDependentEntries(this.queue.getEntries(), entry);
      return this.queue.removeEntries(
        [entry, ...dependentEntries].map(removedEntry => removedEntry.id),
      );
    });
  }

  /** Recomputes the predictions when confirmed records have overtaken them. Waiting calls share one check. */
  refreshStalePredictions(changedCollections: CollectionName[]): Promise<void> {
    changedCollections.forEach(collection => this.uncheckedCollections.add(collection));
    return this.queue.mutex.runExclusive(async () => {
      const { cache } = this.options.database;
      const collections = [...this.uncheckedCollections];
      this.uncheckedCollections.clear();
      if (await hasStalePrediction(cache, this.queue.getEntries(), collections)) {
        await this.refreshPredictions();
      }
    });
  }

  /** The caller holds queue.mutex. */
  async refreshPredictions(): Promise<void> {
    const { accountId, database } = this.options;
    await this.queue.saveEntries(
      await recomputePredictions(database.cache, accountId, this.queue.getEntries()),
    );
  }

  private createFields() {
    return createEntryFields(this.queue.getNextSequence(), this.options.getCurrentTime());
  }

  private async createCommandEntry(name: CommandName, input: unknown): Promise<CommandEntry> {
    const { accountId, database } = this.options;
    // The JSON round trip drops undefined values, which a callable would send as null.
    const entry: CommandEntry = {
      ...this.createFields(),
      type: 'command',
      name,
      input: JSON.parse(JSON.stringify(input)),
      predictedWrites: [],
      schemaRevision: sumSchemaRevisions(),
    };
    const predictedWrites = await predictCommand(database.getOverlay(), accountId, entry);
    return {
      ...entry,
      predictedWrites,
      createdIds: getCreatedIds(predictedWrites),
      summary: getWriteSummary(predictedWrites[0]),
    };
  }

  /** A command that will be sent at once takes one storage write, so it leaves before the screen renders. */
  private enqueueCommand(entry: CommandEntry): Promise<void> {
    if (!this.isSenderRunning || this.queue.getEntries().length > 0) {
      return this.queue.saveEntries([entry]);
    }
    const claimedEntry = claimEntry(entry);
    this.preclaimedEntries.add(claimedEntry);
    return this.queue.saveEntries([claimedEntry]);
  }

  private findRecordEntries(write: RecordWrite): RecordEntry[] {
    return this.queue.getEntries().filter(entry => isEntryForRecord(entry, write));
  }

  /** Merges the write into the record's last entry when that entry has never been sent. */
  private enqueueWrite(
    op: RecordEntry['op'],
    write: RecordWrite,
    summary: RecordSummary | null,
  ): Promise<void> {
    const lastEntry = this.findRecordEntries(write).at(-1);
    const isMergeable = lastEntry && !lastEntry.isOutcomeUnknown && !lastEntry.rejection;

    if (isMergeable && op === 'update') {
      return this.queue.saveEntries([
        { ...lastEntry, summary, write: setWriteVersion(write, lastEntry.write.record.version) },
      ]);
    }
    if (
      isMergeable &&
      lastEntry.op === 'create' &&
      findDependentEntries(this.queue.getEntries(), lastEntry).length === 0
    ) {
      return this.queue.removeEntries([lastEntry.id]);
    }
    return this.queue.saveEntries([
      {
        ...this.createFields(),
        type: 'record',
        op,
        write,
        summary,
        createdIds: getCreatedIds([write]),
      },
    ]);
  }

  private resolveRejectedEntry(
    id: string,
    updateQueue: (entry: OutboxEntry) => Promise<void>,
  ): Promise<void> {
    return this.queue.mutex.runExclusive(async () => {
      const entry = this.queue.findEntry(id);
      if (!entry?.rejection) {
        return;
      }
      await updateQueue(entry);
      if (entry.type === 'record') {
        await this.rebaseRecordEntries(entry.write);
      }
      await this.refreshPredictions();
    });
  }

  /** Renumbers a record's queued edits from its confirmed version. */
  private async rebaseRecordEntries(write: RecordWrite): Promise<void> {
    const [confirmedRecord] = await this.options.database.cache.loadRecords(write.collection, [
      write.record.id,
    ]);
    const firstVersion = (confirmedRecord?.version ?? 0) + 1;
    await this.queue.saveEntries(
      this.findRecordEntries(write).map((entry, index) => ({
        ...entry,
        write: setWriteVersion(entry.write, firstVersion + index),
      })),
    );
  }
}

function setWriteVersion(write: RecordWrite, version: number): RecordWrite {
  return { ...write, record: { ...write.record, version } };
}
