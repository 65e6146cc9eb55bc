import { getKigaliDate, MS_PER_DAY, toKigaliMoment } from './kigaliTime';

/** Adds to a YYYY-MM-DD date. Adding months clamps to the last day of a shorter month. */
export function addToDate(date: string, amount: number, unit: 'days' | 'months'): string {
  return getKigaliDate(toKigaliMoment(date).add(amount, unit).valueOf());
}

/** Negative when endDate precedes startDate. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

export function compareDates(firstDate: string, secondDate: string): number {
  if (firstDate === secondDate) {
    return 0;
  }
  return firstDate < secondDate ? -1 : 1;
}
