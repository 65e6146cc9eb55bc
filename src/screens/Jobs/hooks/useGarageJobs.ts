import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { loadJobPage } from '../../../services/jobs/loadJobPage';
import { fillSearchCache } from '../../../utils/fillSearchCache';
import { searchJobs } from '../filterJobs';

/** Returns the open and the latest jobs; with needsHistory, every job follows. */
export function useGarageJobs(businessId: string, needsHistory: boolean) {
  return usePagedQuery(
    ['garageJobs', businessId],
    ['jobs'],
    async (database, minCount) => {
      const page = await loadJobPage(database, businessId, minCount);
      await fillSearchCache(page.items, searchJobs);
      return page;
    },
    { needsAllItems: needsHistory },
  );
}
