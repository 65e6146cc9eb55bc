import { getLastEventTime, type Job } from '../../../domain/jobs/job';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';
import type { Page } from '../cache/Page';
import { removeDuplicateRecords } from '../cache/removeDuplicateRecords';

/** Returns every open job and the garage's latest closed ones, the most recently changed first. */
export async function loadJobPage(
  database: LocalDatabase,
  businessId: string,
  minCount: number,
): Promise<Page<Job>> {
  const where = { businessId };
  const openJobs = await database.queryRecords('jobs', { view: 'open', where });
  const { items, hasMore } = await database.queryPage('jobs', {
    where,
    minCount: openJobs.length + minCount,
    order: 'descending',
  });
  const jobs = removeDuplicateRecords([...openJobs, ...items]);
  return { items: sortDescending(jobs, getLastEventTime), hasMore };
}
