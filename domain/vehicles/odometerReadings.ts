import { getJobDate } from '../history/getJobDate';
import { compareDates, countDaysBetween } from '../time/calendarDates';
import { getKigaliDate } from '../time/kigaliTime';
import type { VehicleRecords } from './buildVehicleOverview';
import type { Vehicle } from './vehicle';

export interface OdometerReading {
  /** The id of the record that holds the reading. */
  recordId: string;
  source: 'initial' | 'manual' | 'fuel' | 'service' | 'scan' | 'garage';
  date: string;
  odometerKm: number;
}

export type DatedReading = Pick<OdometerReading, 'date' | 'odometerKm'>;

/** Orders by date, and by odometer within a date. */
export function compareReadings(first: DatedReading, second: DatedReading): number {
  return compareDates(first.date, second.date) || first.odometerKm - second.odometerKm;
}

export function getInitialReading(vehicle: Vehicle): OdometerReading {
  return {
    recordId: vehicle.id,
    source: 'initial',
    date: getKigaliDate(vehicle.createdAt),
    odometerKm: vehicle.odometerKm,
  };
}

/** Returns every reading of the vehicle, oldest first. */
export function collectOdometerReadings({
  vehicle,
  fuelEntries,
  serviceRecords,
  jobs,
  scans,
}: VehicleRecords): OdometerReading[] {
  const readings: OdometerReading[] = [];

  function addReading(
    source: OdometerReading['source'],
    recordId: string,
    date: string,
    odometerKm: number | null,
  ) {
    if (odometerKm !== null) {
      readings.push({ recordId, source, date, odometerKm });
    }
  }

  if (vehicle.manualReading) {
    addReading('manual', vehicle.id, vehicle.manualReading.date, vehicle.manualReading.odometerKm);
  }
  fuelEntries.forEach(entry => addReading('fuel', entry.id, entry.date, entry.odometerKm));
  serviceRecords.forEach(record =>
    addReading('service', record.id, record.date, record.odometerKm),
  );
  jobs.forEach(job => addReading('garage', job.id, getJobDate(job), job.odometerKm));
  scans.forEach(scan =>
    addReading(
      'jobId' in scan ? 'garage' : 'scan',
      scan.id,
      getKigaliDate(scan.at),
      scan.odometerKm,
    ),
  );

  // A vehicle claimed from a garage that recorded no reading starts at 0, which means unknown.
  const isInitialUnknown =
    vehicle.odometerKm === 0 && jobs.some(job => job.createdAt < vehicle.createdAt);
  if (!isInitialUnknown || readings.length === 0) {
    readings.push(getInitialReading(vehicle));
  }
  return readings.sort(compareReadings);
}

/** The owner cannot edit a garage's reading, so any later reading by the owner overrides it. */
export function getCurrentOdometerKm(sortedReadings: OdometerReading[]): number {
  const lastOwnerDate =
    sortedReadings.filter(reading => reading.source !== 'garage').at(-1)?.date ?? '';
  return sortedReadings
    .filter(reading => reading.date >= lastOwnerDate)
    .reduce((maximum, reading) => Math.max(maximum, reading.odometerKm), 0);
}

/** Returns the reading nearest in time to date; of two equally near, the later one. */
export function estimateOdometerKm(sortedReadings: OdometerReading[], date: string): number {
  const countDaysApart = (reading: OdometerReading) =>
    Math.abs(countDaysBetween(reading.date, date));
  return sortedReadings.reduce((nearest, reading) =>
    countDaysApart(reading) <= countDaysApart(nearest) ? reading : nearest,
  ).odometerKm;
}
