import { getKigaliDate, MS_PER_DAY, toKigaliMoment } from '../time/kigaliTime';

export const REPORT_UNITS = ['day', 'week', 'month'] as const;
export type ReportUnit = (typeof REPORT_UNITS)[number];

/** Epoch milliseconds; end is exclusive. */
export interface ReportPeriod {
  start: number;
  end: number;
}

/** Returns the Kigali day, week or month that is offset units after the one containing timestamp. */
export function getReportPeriod(unit: ReportUnit, timestamp: number, offset = 0): ReportPeriod {
  const start = toKigaliMoment(timestamp)
    .startOf(unit === 'week' ? 'isoWeek' : unit)
    .add(offset, unit);
  return { start: start.valueOf(), end: start.clone().add(1, unit).valueOf() };
}

export function isInReportPeriod(timestamp: number, period: ReportPeriod): boolean {
  return period.start <= timestamp && timestamp < period.end;
}

/** Returns every Kigali date of the period. */
export function getPeriodDates({ start, end }: ReportPeriod): string[] {
  return Array.from({ length: (end - start) / MS_PER_DAY }, (_, index) =>
    getKigaliDate(start + index * MS_PER_DAY),
  );
}
