import { getLastEventTime } from '../../../../domain/jobs/job';
import { useLocalQuery } from '../../../hooks/useRecords';
import { loadJobHistory } from '../../../services/jobs/loadJobHistory';
import { sortDescending } from '../../../utils/sortDescending';

/** Returns the open jobs at once, from their index, and every job once the history has loaded. */
export function useGarageJobs(businessId: string) {
  const openQuery = useLocalQuery(['openJobList', businessId], ['jobs'], async database =>
    sortDescending(
      await database.queryRecords('jobs', { view: 'open', where: { businessId } }),
      getLastEventTime,
    ),
  );
  const historyQuery = useLocalQuery(
    ['jobHistory', businessId],
    ['jobs'],
    database => loadJobHistory(database, businessId),
    { isEnabled: openQuery.isSuccess },
  );
  const { data, error, refetch } = historyQuery.isPending ? openQuery : historyQuery;

  return { data, error, refetch, hasHistory: historyQuery.isSuccess };
}
