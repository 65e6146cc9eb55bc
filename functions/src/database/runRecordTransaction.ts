import { CommandError } from '../../../domain/commands/CommandError';
import { getDatabase } from './getDatabase';
import { RecordTransaction } from './RecordTransaction';

const GRPC_ALREADY_EXISTS = 6;

/** Runs operation in a Firestore transaction, and commits the writes that it staged. */
export async function runRecordTransaction<Result>(
  operation: (transaction: RecordTransaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await getDatabase().runTransaction(async firestoreTransaction => {
      const transaction = new RecordTransaction(firestoreTransaction);
      const result = await operation(transaction);
      transaction.commitWrites();
      return result;
    });
  } catch (error) {
    const isDuplicateId = (error as { code?: unknown }).code === GRPC_ALREADY_EXISTS;
    throw isDuplicateId ? new CommandError('record_exists') : error;
  }
}
