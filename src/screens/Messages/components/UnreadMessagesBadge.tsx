import { CountBadge } from '../../../components/content/CountBadge';
import { useThreadSummaries } from '../hooks/useThreadSummaries';

export function UnreadMessagesBadge() {
  const { data: summaries = [] } = useThreadSummaries();

  return (
    <CountBadge
      count={summaries.reduce((count, summary) => count + summary.unreadMessages.length, 0)}
    />
  );
}
