import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { isLiveRecord } from '../../../domain/records/parseRecord';
import { createRecordReader } from '../../../domain/records/RecordReader';
import { splitIntoBatches } from '../../../domain/splitIntoBatches';
import { getDatabase } from '../database/getDatabase';
import { parseSnapshot } from '../database/RecordTransaction';
import { runRecordTransaction } from '../database/runRecordTransaction';
import { FUNCTIONS_REGION } from '../region';
import {
  needsThreadRefresh,
  refreshMemberThread,
  THREAD_BATCH_SIZE,
} from './refreshProfileThreads';

function refreshThreadBatch(threadIds: string[], uid: string): Promise<void> {
  return runRecordTransaction(async transaction => {
    const reader = createRecordReader(transaction);
    const threads = await Promise.all(threadIds.map(id => reader.findRecord('threads', id)));
    transaction.stageWrites(
      await Promise.all(
        threads.flatMap(thread =>
          thread?.memberIds.includes(uid) ? [refreshMemberThread(reader, thread, uid)] : [],
        ),
      ),
    );
  });
}

/** Completes refreshProfileThreads for a member of more than THREAD_BATCH_SIZE threads. */
export const refreshRemainingThreads = onDocumentUpdated(
  { region: FUNCTIONS_REGION, document: 'profiles/{uid}', retry: true, timeoutSeconds: 540 },
  async ({ data, params: { uid } }) => {
    const before = data ? parseSnapshot('profiles', data.before) : null;
    const after = data ? parseSnapshot('profiles', data.after) : null;
    if (!isLiveRecord(before) || !isLiveRecord(after) || !needsThreadRefresh(before, after)) {
      return;
    }

    const { docs } = await getDatabase()
      .collection('threads')
      .where('allMemberIds', 'array-contains', uid)
      .select()
      .get();
    if (docs.length > THREAD_BATCH_SIZE) {
      const threadIds = docs.map(({ id }) => id);
      for (const batch of splitIntoBatches(threadIds, THREAD_BATCH_SIZE)) {
        await refreshThreadBatch(batch, uid);
      }
    }
  },
);
