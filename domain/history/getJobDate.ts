import { getLastEventTime, type Job } from '../jobs/job';
import { getKigaliDate } from '../time/kigaliTime';

/** The Kigali date of a job's completion, or of its latest event until then. */
export function getJobDate(job: Job): string {
  return getKigaliDate(job.completedAt ?? getLastEventTime(job));
}
