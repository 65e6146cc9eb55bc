import { getLastEventTime, type Job } from '../../../domain/jobs/job';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';

/** Returns every job of the garage, the most recently changed first. */
export async function loadJobHistory(database: LocalDatabase, businessId: string): Promise<Job[]> {
  return sortDescending(
    await database.queryRecords('jobs', { where: { businessId } }),
    getLastEventTime,
  );
}
