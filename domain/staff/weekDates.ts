import { getKigaliDate, MS_PER_DAY, toKigaliMoment } from '../time/kigaliTime';

export const DAYS_PER_WEEK = 7;

export function offsetDate(date: string, dayCount: number): string {
  return getKigaliDate(toKigaliMoment(date).valueOf() + dayCount * MS_PER_DAY);
}

/** Returns Monday to Sunday of the week that contains date. */
export function getWeekDates(date: string): string[] {
  const monday = offsetDate(date, 1 - toKigaliMoment(date).isoWeekday());
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => offsetDate(monday, index));
}
