import { findShifts } from '../../../../domain/staff/findShifts';
import { getStaffWorkloads, type StaffWorkload } from '../../../../domain/staff/getStaffWorkloads';
import { addToDate } from '../../../../domain/time/calendarDates';
import { getKigaliDate } from '../../../../domain/time/kigaliTime';
import type { QueryResult } from '../../../components/feedback/QueryBoundary';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLocalQuery } from '../../../hooks/useRecords';

/** For a mechanic, the result holds only their own workload. */
export function useStaffWorkloads(businessId: string): QueryResult<StaffWorkload[]> {
  const currentTime = useCurrentTime();
  const today = getKigaliDate(currentTime);
  const { data, error, refetch } = useLocalQuery(
    ['staffWorkloads', businessId, today],
    ['staffMembers', 'shifts', 'jobs'],
    async database => ({
      members: await database.queryRecords('staffMembers', { where: { businessId } }),
      shifts: await findShifts(database.getOverlay(), businessId, [
        addToDate(today, -1, 'days'),
        today,
      ]),
      openJobs: await database.queryRecords('jobs', { view: 'open', where: { businessId } }),
    }),
  );

  return { data: data && getStaffWorkloads(data, currentTime), error, refetch };
}
