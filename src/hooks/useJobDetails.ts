import type { JobBilling } from '../../domain/jobs/getNextJobAction';
import type { Job } from '../../domain/jobs/job';
import { loadJobRecords } from '../services/jobs/loadJobRecords';
import { useLocalQuery } from './useRecords';

export interface JobDetails extends JobBilling {
  job: Job;
}

/** data is null when the job is not available. */
export function useJobDetails(jobId: string) {
  return useLocalQuery(
    ['jobDetails', jobId],
    ['jobs', 'quotes', 'invoices', 'payments', 'inspections'],
    database => loadJobRecords(database, jobId),
  );
}
