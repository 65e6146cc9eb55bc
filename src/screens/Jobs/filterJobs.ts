import { createSearchFilter } from '../../../domain/input/search';
import type { Job } from '../../../domain/jobs/job';
import { isOpenJobStatus, type JobStatus } from '../../../domain/jobs/jobStatus';

export type JobFilter = 'open' | JobStatus;

export const searchJobs = createSearchFilter((job: Job) => [
  job.plate,
  job.customerName,
  job.vehicleName,
  job.description,
]);

export function filterJobsByStatus(jobs: Job[], filter: JobFilter): Job[] {
  return jobs.filter(job =>
    filter === 'open' ? isOpenJobStatus(job.status) : job.status === filter,
  );
}
