import type { CommandContext } from '../../../domain/commands/defineCommand';
import { createRecordReader } from '../../../domain/records/RecordReader';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import { canReadRecord } from '../../../domain/records/scopes';
import { RecordTransaction } from '../database/RecordTransaction';

/** A CommandContext whose reads are not limited to the actor's scopes. */
export interface ServerContext extends CommandContext {
  findFirstRecords: RecordTransaction['findFirstRecords'];
  /** Later reads in the transaction see these writes. */
  stageWrites(writes: RecordWrite[]): void;
}

type Invocation = Pick<CommandContext, 'actor' | 'commandId' | 'occurredAt'>;

export function createServerContext(
  transaction: RecordTransaction,
  invocation: Invocation,
): ServerContext {
  return {
    ...invocation,
    ...createRecordReader(transaction),
    findFirstRecords: (collection, filter, maxCount) =>
      transaction.findFirstRecords(collection, filter, maxCount),
    stageWrites: writes => transaction.stageWrites(writes),
  };
}

/** Limits reads to the actor's scopes, so that another party's id behaves like a missing record. */
export function createScopedContext(
  transaction: RecordTransaction,
  invocation: Invocation,
): CommandContext {
  const { grantedScopes } = invocation.actor;
  const reader = createRecordReader({
    async loadRecord(collection, id) {
      const record = await transaction.loadRecord(collection, id);
      return record && canReadRecord(grantedScopes, record) ? record : null;
    },
    async findRecords(collection, filter) {
      const records = await transaction.findRecords(collection, filter);
      return records.filter(record => canReadRecord(grantedScopes, record));
    },
  });
  return { ...invocation, ...reader };
}
