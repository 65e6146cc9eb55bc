import type { Job } from '../../../../domain/jobs/job';

export function JobReviewSection(_props: { job: Job }) {
  return null;
}
