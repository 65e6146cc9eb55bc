import type { Trip } from '../../../domain/delivery/trip';
import { splitPeriod } from '../../../domain/earnings/splitEarnings';
import type { ReportPeriod } from '../../../domain/reports/reportPeriod';
import { getKigaliDate, MS_PER_DAY } from '../../../domain/time/kigaliTime';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';

/** Newest first. Reads the date index only, so its cost does not grow with the driver's history. */
export async function loadDeliveredTrips(
  database: LocalDatabase,
  driverId: string,
  period: ReportPeriod,
): Promise<Trip[]> {
  const tripsByDay = await Promise.all(
    splitPeriod(period, MS_PER_DAY).map(({ start }) =>
      database.queryRecords('trips', { where: { deliveredOn: getKigaliDate(start), driverId } }),
    ),
  );
  return sortDescending(tripsByDay.flat(), trip => trip.deliveredAt ?? 0);
}
