import type { Job } from '../../../../domain/jobs/job';

export function JobPartsSection(_props: { job: Job }) {
  return null;
}
