import { CountBadge } from '../../../components/content/CountBadge';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalQuery } from '../../../hooks/useRecords';
import {
  loadRecentThreadSummaries,
  THREAD_COLLECTIONS,
} from '../../../services/messaging/loadThreadSummaries';

export function UnreadMessagesBadge() {
  const account = useAccount();
  const { data: summaries = [] } = useLocalQuery(
    ['recentThreadSummaries'],
    THREAD_COLLECTIONS,
    () => loadRecentThreadSummaries(account),
  );

  return (
    <CountBadge
      count={summaries.reduce((count, summary) => count + summary.unreadMessages.length, 0)}
    />
  );
}
