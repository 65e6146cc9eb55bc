import { getLastEventTime } from '../../../../domain/jobs/job';
import { isOpenJobStatus } from '../../../../domain/jobs/jobStatus';
import { useAccount } from '../../../hooks/useAccount';
import type { JobDetails } from '../../../hooks/useJobDetails';
import { useLocalQuery } from '../../../hooks/useRecords';
import { loadBillingRecords } from '../../../services/jobs/loadJobRecords';
import { sortDescending } from '../../../utils/sortDescending';

/** The customer's open jobs, and the completed ones that are not paid yet. */
export function useActiveJobs() {
  const customerId = useAccount().id;

  return useLocalQuery(
    ['customerActiveJobs'],
    ['jobs', 'quotes', 'invoices', 'payments'],
    async (database): Promise<JobDetails[]> => {
      const [openJobs, unpaidInvoices] = await Promise.all([
        database.queryRecords('jobs', { view: 'open', where: { customerId } }),
        database.queryRecords('invoices', { view: 'unpaid', where: { customerId } }),
      ]);
      const unpaidJobs = await Promise.all(
        unpaidInvoices.map(invoice => database.findRecord('jobs', invoice.jobId)),
      );
      const jobs = [
        ...openJobs,
        ...unpaidJobs.filter(job => job !== null).filter(job => !isOpenJobStatus(job.status)),
      ];

      return Promise.all(
        sortDescending(jobs, getLastEventTime).map(async job => ({
          job,
          ...(await loadBillingRecords(database, job.id)),
        })),
      );
    },
  );
}
