import type { RecordReader } from '../records/RecordReader';
import { addToDate } from '../time/calendarDates';
import type { Shift } from './shift';

/** Returns the shifts that start on any of the dates, earliest first. */
export async function findShifts(
  reader: Pick<RecordReader, 'findRecords'>,
  businessId: string,
  dates: string[],
): Promise<Shift[]> {
  const shiftsByDate = await Promise.all(
    dates.map(date => reader.findRecords('shifts', { businessId, date })),
  );
  return shiftsByDate.flat().sort((first, second) => first.start - second.start);
}

/** A shift lasts under a day, so only a shift on an adjacent date can overlap one on these dates. */
export function findAdjacentShifts(
  reader: Pick<RecordReader, 'findRecords'>,
  businessId: string,
  dates: string[],
): Promise<Shift[]> {
  const adjacentDates = dates.flatMap(date => [
    addToDate(date, -1, 'days'),
    date,
    addToDate(date, 1, 'days'),
  ]);
  return findShifts(reader, businessId, [...new Set(adjacentDates)]);
}
