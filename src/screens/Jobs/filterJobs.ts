import { getPhoneSearchFields } from '../../../domain/customers/customerVehicle';
import { createSearchFilter } from '../../../domain/input/search';
import type { Job } from '../../../domain/jobs/job';
import { isOpenJobStatus, type JobStatus } from '../../../domain/jobs/jobStatus';

export type JobFilter = 'open' | JobStatus;

/** A mechanicId, or one of the two special values. */
export type MechanicFilter = string;
export const ANY_MECHANIC = '*';
export const NO_MECHANIC = '';

/** Matches what formatReference displays. The provisional reference stays valid, since it may be on paper. */
function getReferenceSearchFields(job: Job): string[] {
  const numberFields =
    job.number === null ? [] : [`JOB${String(job.number).padStart(4, '0')}`, `JOB${job.number}`];
  return [...numberFields, `JOB${job.id.slice(0, 4)}`];
}

const searchJobText = createSearchFilter((job: Job) => [
  job.plate,
  job.customerName,
  job.vehicleName,
  job.description,
  job.number?.toString().padStart(4, '0') ?? '',
  ...getPhoneSearchFields(job.customerPhone),
]);
const searchJobReferences = createSearchFilter(getReferenceSearchFields);

const REFERENCE_QUERY_PATTERN = /^(?:job[\s#-]*|#\s*)([a-z\d]+)$/i;

/** Searches by plate, name, phone, problem or job number. A job whose number equals the query comes first. */
export function searchJobs(jobs: Job[], query: string): Job[] {
  const reference = REFERENCE_QUERY_PATTERN.exec(query.trim())?.[1];
  const matches = reference ? searchJobReferences(jobs, `JOB${reference}`) : [];
  // "Job" is also a first name, so a query that matches no reference is searched as text.
  const results = matches.length > 0 ? matches : searchJobText(jobs, query);
  const number = Number(reference ?? query);
  const numberedJob = results.find(job => job.number === number);

  return numberedJob ? [numberedJob, ...results.filter(job => job !== numberedJob)] : results;
}

export function isOpenJobFilter(filter: JobFilter): boolean {
  return filter === 'open' || isOpenJobStatus(filter);
}

export function filterJobsByStatus(jobs: Job[], filter: JobFilter): Job[] {
  return jobs.filter(job =>
    filter === 'open' ? isOpenJobStatus(job.status) : job.status === filter,
  );
}

export function filterJobsByMechanic(jobs: Job[], filter: MechanicFilter): Job[] {
  return filter === ANY_MECHANIC
    ? jobs
    : jobs.filter(job => (job.mechanicId ?? NO_MECHANIC) === filter);
}
