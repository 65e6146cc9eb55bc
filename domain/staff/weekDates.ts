import { getPeriodDates, getReportPeriod } from '../reports/reportPeriod';
import { toKigaliMoment } from '../time/kigaliTime';

export const DAYS_PER_WEEK = 7;

/** Returns Monday to Sunday of the week that contains date. */
export function getWeekDates(date: string): string[] {
  return getPeriodDates(getReportPeriod('week', toKigaliMoment(date).valueOf()));
}
