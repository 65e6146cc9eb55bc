import { getWeekPartition } from '../../../../domain/records/partitions';
import type { ReportPeriod } from '../../../../domain/reports/reportPeriod';
import { useLocalQuery } from '../../../hooks/useRecords';

/** Returns the garage's jobs with an event in or after the period, and possibly earlier ones. */
export function usePeriodJobs(businessId: string, period: ReportPeriod) {
  const firstPartition = getWeekPartition(period.start);
  return useLocalQuery(['periodJobs', businessId, firstPartition], ['jobs'], database =>
    database.queryFromPartition('jobs', firstPartition, { businessId }),
  );
}
