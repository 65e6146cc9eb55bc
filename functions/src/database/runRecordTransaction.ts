import { CommandError } from '../../../domain/commands/CommandError';
import { getDatabase } from './getDatabase';
import { RecordTransaction } from './RecordTransaction';

const GRPC_INVALID_ARGUMENT = 3;
const GRPC_ALREADY_EXISTS = 6;
const GRPC_ABORTED = 10;
const MAX_RETRY_COUNT = 4;

/**
 * The SDK's own attempts can run out when many callers race. It does not retry INVALID_ARGUMENT, with
 * which a read fails in a transaction that contention has just closed.
 */
function isContentionError(error: unknown): boolean {
  const { code } = error as { code?: unknown };
  return (
    code === GRPC_ABORTED || (code === GRPC_INVALID_ARGUMENT && /transaction/i.test(String(error)))
  );
}

/** Runs operation in a Firestore transaction, and commits the writes that it staged. */
export async function runRecordTransaction<Result>(
  operation: (transaction: RecordTransaction) => Promise<Result>,
  retryCount = 0,
): Promise<Result> {
  try {
    return await getDatabase().runTransaction(async firestoreTransaction => {
      const transaction = new RecordTransaction(firestoreTransaction);
      const result = await operation(transaction);
      transaction.commitWrites();
      return result;
    });
  } catch (error) {
    if (isContentionError(error) && retryCount < MAX_RETRY_COUNT) {
      return runRecordTransaction(operation, retryCount + 1);
    }
    const isDuplicateId = (error as { code?: unknown }).code === GRPC_ALREADY_EXISTS;
    throw isDuplicateId ? new CommandError('record_exists') : error;
  }
}
