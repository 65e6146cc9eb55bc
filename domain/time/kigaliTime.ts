import moment, { type Moment } from 'moment';

/** Africa/Kigali is UTC+2 and has no daylight saving time. */
const KIGALI_UTC_OFFSET_MINUTES = 120;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** Accepts epoch milliseconds, or a YYYY-MM-DD date, which is read as midnight in Kigali. */
export function toKigaliMoment(value: number | string): Moment {
  const keepsLocalTime = typeof value === 'string';
  return moment.utc(value).utcOffset(KIGALI_UTC_OFFSET_MINUTES, keepsLocalTime);
}

/** Returns the YYYY-MM-DD date in Kigali, whatever the device's time zone. */
export function getKigaliDate(timestamp: number): string {
  return new Date(timestamp + KIGALI_UTC_OFFSET_MINUTES * MS_PER_MINUTE).toISOString().slice(0, 10);
}
