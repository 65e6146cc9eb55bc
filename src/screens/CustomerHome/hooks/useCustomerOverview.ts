import { getLastEventTime } from '../../../../domain/jobs/job';
import { isOpenJobStatus } from '../../../../domain/jobs/jobStatus';
import { useAccount } from '../../../hooks/useAccount';
import { loadJobBilling, type JobDetails } from '../../../hooks/useJobDetails';
import { useLocalQuery } from '../../../hooks/useRecords';
import { sortDescending } from '../../../utils/sortDescending';

export function useCustomerOverview() {
  const customerId = useAccount().id;

  return useLocalQuery(
    ['customerOverview'],
    ['vehicles', 'jobs', 'quotes', 'invoices', 'payments'],
    async database => {
      const [vehicles, openJobs, unpaidInvoices] = await Promise.all([
        database.queryRecords('vehicles'),
        database.queryRecords('jobs', { view: 'open', where: { customerId } }),
        database.queryRecords('invoices', { view: 'unpaid', where: { customerId } }),
      ]);
      // A completed job stays on Home until it is paid.
      const unpaidJobs = await Promise.all(
        unpaidInvoices.map(invoice => database.findRecord('jobs', invoice.jobId)),
      );
      const jobs = [
        ...openJobs,
        ...unpaidJobs.filter(job => job !== null).filter(job => !isOpenJobStatus(job.status)),
      ];

      const activeJobs: JobDetails[] = await Promise.all(
        sortDescending(jobs, getLastEventTime).map(async job => ({
          job,
          ...(await loadJobBilling(database, job.id)),
        })),
      );
      return { vehicles: sortDescending(vehicles, vehicle => vehicle.createdAt), activeJobs };
    },
  );
}
