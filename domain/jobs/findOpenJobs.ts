import type { RecordFilter, RecordReader } from '../records/RecordReader';
import type { Job } from './job';
import { isOpenJobStatus, JOB_STATUSES } from './jobStatus';

/** Runs one query per open status, so that the server reads no closed job. */
export async function findOpenJobs(
  reader: RecordReader,
  filter: RecordFilter<'jobs'>,
): Promise<Job[]> {
  const jobsByStatus = await Promise.all(
    JOB_STATUSES.filter(isOpenJobStatus).map(status =>
      reader.findRecords('jobs', { ...filter, status }, 'open'),
    ),
  );
  return jobsByStatus.flat();
}
