import { HttpsError } from 'firebase-functions/https';
import { CommandError } from '../../../domain/commands/CommandError';
import { executeCommand } from '../../../domain/commands/executeCommand';
import type { CommandRequest, MutationResult } from '../../../domain/commands/protocol';
import type { RecordWrite } from '../../../domain/records/recordWrites';
import { isCollectionName } from '../../../domain/registry/collections';
import { getDatabase } from '../database/getDatabase';
import { RecordTransaction } from '../database/RecordTransaction';
import { runRecordTransaction } from '../database/runRecordTransaction';
import { applyEffects } from '../effects/applyEffects';
import { filterReadableWrites, loadActor } from './loadActor';
import { createScopedContext, createServerContext } from './ServerContext';

interface RecordKey {
  collection: string;
  id: string;
}

/** The idempotency record of a command. It holds ids only, and no personal data. */
interface CommandReceipt {
  uid: string;
  /** Present once the command has been applied. */
  recordKeys?: RecordKey[];
  /** The sendCount of the last rejected send. */
  rejectedSendCount?: number;
}

function getReceiptReference(uid: string, request: CommandRequest) {
  return getDatabase().doc(`commandReceipts/${uid}_${request.id}`);
}

async function loadReceipt(transaction: RecordTransaction, uid: string, request: CommandRequest) {
  const snapshot = await transaction.firestoreTransaction.get(getReceiptReference(uid, request));
  return snapshot.data() as CommandReceipt | undefined;
}

function saveReceipt(
  transaction: RecordTransaction,
  request: CommandRequest,
  receipt: CommandReceipt,
): void {
  transaction.firestoreTransaction.set(getReceiptReference(receipt.uid, request), receipt);
}

async function loadWrites(
  transaction: RecordTransaction,
  keys: RecordKey[],
): Promise<RecordWrite[]> {
  const writes = await Promise.all(
    keys.map(async ({ collection, id }) => {
      if (!isCollectionName(collection)) {
        return [];
      }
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
  const [actor, receipt] = await Promise.all([
    loadActor(transaction, uid),
    loadReceipt(transaction, uid, request),
    loadWrites(transaction, request.prefetchKeys),
  ]);
  if (receipt?.recordKeys) {
    return filterReadableWrites(actor, await loadWrites(transaction, receipt.recordKeys));
  }
  // The user may have seen the rejection and acted on it, so a delayed copy must not succeed.
  if (request.sendCount <= (receipt?.rejectedSendCount ?? 0)) {
    throw new HttpsError(
      'aborted',
      `sendCount ${request.sendCount} of command ${request.id} is stale`,
    );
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
  saveReceipt(transaction, request, {
    uid,
    recordKeys: writes.map(({ collection, record }) => ({ collection, id: record.id })),
  });
  return writes;
}

/** Throws when a concurrent copy of the request was applied, so that the phone sends it again. */
async function recordRejection(
  transaction: RecordTransaction,
  uid: string,
  request: CommandRequest,
): Promise<void> {
  const receipt = await loadReceipt(transaction, uid, request);
  if (receipt?.recordKeys) {
    throw new HttpsError('aborted', `Command ${request.id} was applied by a concurrent request`);
  }
  saveReceipt(transaction, request, {
    uid,
    rejectedSendCount: Math.max(request.sendCount, receipt?.rejectedSendCount ?? 0),
  });
}

/** A replay of an applied command changes nothing, and returns the current records. */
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
    if (!(error instanceof CommandError)) {
      throw error;
    }
    await runRecordTransaction(transaction => recordRejection(transaction, uid, request));
    return { id: request.id, rejection: error.toRejection(), writes: [] };
  }
}
