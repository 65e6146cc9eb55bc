import { useAccount } from '../../../hooks/useAccount';
import { useLocalQuery } from '../../../hooks/useRecords';
import {
  loadThreadSummaries,
  THREAD_COLLECTIONS,
} from '../../../services/messaging/loadThreadSummaries';

export function useThreadSummaries() {
  const { id } = useAccount();

  return useLocalQuery(['threadSummaries'], THREAD_COLLECTIONS, database =>
    loadThreadSummaries(database, id),
  );
}
