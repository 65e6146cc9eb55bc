import { CommandError } from '../../../domain/commands/CommandError';
import { executeCommand } from '../../../domain/commands/executeCommand';
import type { CommandRequest, MutationResult } from '../../../domain/commands/protocol';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import type { CollectionName } from '../../../domain/registry/collections';
import { getDatabase } from '../database/getDatabase';
import { RecordTransaction } from '../database/RecordTransaction';
import { runRecordTransaction } from '../database/runRecordTransaction';
import { applyEffects } from '../effects/applyEffects';
import { filterReadableWrites, loadActor } from './loadActor';
import { createScopedContext, createServerContext } from './ServerContext';

/** The idempotency record of an executed command. It holds ids only, and no personal data. */
interface CommandReceipt {
  uid: string;
  recordKeys: { collection: CollectionName; id: string }[];
}

async function loadReceiptWrites(
  transaction: RecordTransaction,
  receipt: CommandReceipt,
): Promise<RecordWrite[]> {
  const writes = await Promise.all(
    receipt.recordKeys.map(async ({ collection, id }) => {
      const record = await transaction.loadRecord(collection, id);
      return record ? [{ collection, record }] : [];
    }),
  );
  return writes.flat();
}

async function executeCommandOnce(
  transaction: RecordTransaction,
  uid: string,
  request: CommandRequest,
): Promise<RecordWrite[]> {
  const receiptReference = getDatabase().doc(`commandReceipts/${uid}_${request.id}`);
  const [actor, receiptSnapshot] = await Promise.all([
    loadActor(transaction, uid),
    transaction.firestoreTransaction.get(receiptReference),
  ]);
  if (receiptSnapshot.exists) {
    const receipt = receiptSnapshot.data() as CommandReceipt;
    return filterReadableWrites(actor, await loadReceiptWrites(transaction, receipt));
  }

  const invocation = {
    actor,
    commandId: request.id,
    occurredAt: Math.min(request.occurredAt, Date.now()),
  };
  const commandContext = createScopedContext(transaction, invocation);
  transaction.stageWrites(await executeCommand(request.name, request.input, commandContext));
  await applyEffects(transaction, createServerContext(transaction, invocation));

  const writes = filterReadableWrites(actor, transaction.iterateWrites());
  const recordKeys = writes.map(({ collection, record }) => ({ collection, id: record.id }));
  transaction.firestoreTransaction.set(receiptReference, {
    uid,
    recordKeys,
  } satisfies CommandReceipt);
  return writes;
}

/** A replay of an executed command changes nothing, and returns the current records. */
export async function handleCommandRequest(
  uid: string,
  request: CommandRequest,
): Promise<MutationResult> {
  try {
    const writes = await runRecordTransaction(transaction =>
      executeCommandOnce(transaction, uid, request),
    );
    return { id: request.id, rejection: null, writes };
  } catch (error) {
    if (error instanceof CommandError) {
      return { id: request.id, rejection: error.toRejection(), writes: [] };
    }
    throw error;
  }
}
