import { CommandError } from '../../domain/commands/CommandError';
import { executeCommand } from '../../domain/commands/executeCommand';
import { createRecordReader, matchesFilter } from '../../domain/records/RecordReader';
import { canReadRecord } from '../../domain/records/scopes';
import { createId } from '../../src/utils/createId';

/** Executes domain commands against records in memory, without the emulators or server effects. */
export class InMemoryRecords {
  recordsByPath = new Map();
  occurredAt = Date.parse('2027-01-08T10:00:00+02:00');

  constructor(writes = []) {
    this.applyWrites(writes);
  }

  applyWrites(writes) {
    writes.forEach(({ collection, record }) =>
      this.recordsByPath.set(`${collection}/${record.id}`, record),
    );
  }

  getRecord(collection, id) {
    return this.recordsByPath.get(`${collection}/${id}`) ?? null;
  }

  findRecords(collection, filter = {}) {
    return [...this.recordsByPath]
      .filter(
        ([path, record]) =>
          path.startsWith(`${collection}/`) && !record.isDeleted && matchesFilter(record, filter),
      )
      .map(([, record]) => record);
  }

  async runCommand(actor, name, input) {
    const isReadable = record => record !== null && canReadRecord(actor.grantedScopes, record);
    const reader = createRecordReader({
      loadRecord: async (collection, id) =>
        [this.getRecord(collection, id)].find(isReadable) ?? null,
      findRecords: async (collection, filter) =>
        this.findRecords(collection, filter).filter(isReadable),
    });
    const writes = await executeCommand(name, input, {
      ...reader,
      actor,
      commandId: createId(),
      occurredAt: this.occurredAt,
    });
    // As on the server, a create fails when its id is in use.
    for (const { collection, record } of writes) {
      if (record.version === 1 && this.getRecord(collection, record.id)) {
        throw new CommandError('record_exists', { collection, id: record.id });
      }
    }
    this.applyWrites(writes);
  }
}
