import type { Trip } from '../delivery/trip';
import { isInReportPeriod, type ReportPeriod, type ReportUnit } from '../reports/reportPeriod';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/kigaliTime';
import { sumTripFees } from './retailerBalances';

const INTERVAL_MS_BY_UNIT: Record<ReportUnit, number> = {
  day: 4 * MS_PER_HOUR,
  week: MS_PER_DAY,
  month: 7 * MS_PER_DAY,
};

/** The last interval is shorter when intervalMs does not divide the period. */
export function splitPeriod({ start, end }: ReportPeriod, intervalMs: number): ReportPeriod[] {
  return Array.from({ length: Math.ceil((end - start) / intervalMs) }, (_, index) => ({
    start: start + index * intervalMs,
    end: Math.min(end, start + (index + 1) * intervalMs),
  }));
}

/** Sums fees per four hours of a day, per day of a week, or per seven days of a month. */
export function splitEarnings(trips: Trip[], unit: ReportUnit, period: ReportPeriod) {
  return splitPeriod(period, INTERVAL_MS_BY_UNIT[unit]).map(interval => ({
    ...interval,
    amount: sumTripFees(
      trips.filter(
        ({ deliveredAt }) => deliveredAt !== null && isInReportPeriod(deliveredAt, interval),
      ),
    ),
  }));
}
