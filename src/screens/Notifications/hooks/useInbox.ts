import { useLocalQuery } from '../../../hooks/useRecords';
import { loadInbox } from '../../../services/notifications/loadInbox';

export function useInbox() {
  const query = useLocalQuery(['inbox'], ['notifications'], loadInbox);
  const unreadIds = (query.data ?? []).filter(({ readAt }) => readAt === null).map(({ id }) => id);
  return { query, unreadIds };
}
