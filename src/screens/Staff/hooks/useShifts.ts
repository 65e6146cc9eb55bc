import { findShifts } from '../../../../domain/staff/findShifts';
import { useLocalQuery } from '../../../hooks/useRecords';

/** The shifts that start on the dates, earliest first. A mechanic reads only their own. */
export function useShifts(businessId: string, dates: string[]) {
  return useLocalQuery(['shiftsByDate', businessId, dates], ['shifts'], database =>
    findShifts(database.getOverlay(), businessId, dates),
  );
}
