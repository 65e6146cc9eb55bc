import { useAccount } from '../../../hooks/useAccount';
import { useLocalQuery } from '../../../hooks/useRecords';
import {
  loadThreadSummaries,
  THREAD_COLLECTIONS,
} from '../../../services/messaging/loadThreadSummaries';

/** data is null for a thread without messages. */
export function useThreadSummary(threadId: string) {
  const account = useAccount();
  return useLocalQuery(['threadSummary', threadId], THREAD_COLLECTIONS, async () => {
    const [summary = null] = await loadThreadSummaries(account, [threadId]);
    return summary;
  });
}
