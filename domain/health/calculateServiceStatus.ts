import type { ExpiryStatus } from '../documents/documentStatus';
import { getJobDate } from '../history/getJobDate';
import { addToDate, countDaysBetween } from '../time/calendarDates';
import { getKigaliDate } from '../time/kigaliTime';
import type { VehicleRecords } from '../vehicles/buildVehicleOverview';
import {
  estimateOdometerKm,
  getCurrentOdometerKm,
  type DatedReading,
  type OdometerReading,
} from '../vehicles/odometerReadings';
import type { Vehicle } from '../vehicles/vehicle';

export const SERVICE_NOTICE_DAYS = 14;
/** A service is due soon within this fraction of the distance interval. */
const SERVICE_NOTICE_FRACTION = 0.1;

export interface ServiceStatus {
  status: ExpiryStatus;
  /** null when the interval counts from the day on which the vehicle was added. */
  lastServiceDate: string | null;
  dueDate: string;
  dueKm: number;
  /** Negative once overdue. */
  remainingDays: number;
  remainingKm: number;
  /** The limit with the larger fraction used, and that fraction. */
  nearestLimit: 'distance' | 'time';
  usedFraction: number;
}

function findLastService({ jobs, serviceRecords }: VehicleRecords, readings: OdometerReading[]) {
  const completedJobs = jobs
    .filter(job => job.status === 'completed')
    .map(job => ({ ...job, date: getJobDate(job) }));
  const services = [...completedJobs, ...serviceRecords].filter(service => service.countsAsService);
  const date = services
    .map(service => service.date)
    .sort()
    .at(-1);
  if (!date) {
    return null;
  }
  const odometerValues = services
    .filter(service => service.date === date)
    .map(service => service.odometerKm ?? estimateOdometerKm(readings, date));
  return { date, odometerKm: Math.max(...odometerValues) };
}

function getInitialBaseline(vehicle: Vehicle, readings: OdometerReading[]): DatedReading {
  const date = getKigaliDate(vehicle.createdAt);
  const initialReading = readings.find(reading => reading.source === 'initial');
  return initialReading ?? { date, odometerKm: estimateOdometerKm(readings, date) };
}

export function calculateServiceStatus(
  records: VehicleRecords,
  readings: OdometerReading[],
  today: string,
): ServiceStatus {
  const { serviceIntervalKm, serviceIntervalMonths } = records.vehicle;
  const lastService = findLastService(records, readings);
  const baseline = lastService ?? getInitialBaseline(records.vehicle, readings);

  const dueDate = addToDate(baseline.date, serviceIntervalMonths, 'months');
  const dueKm = baseline.odometerKm + serviceIntervalKm;
  const remainingDays = countDaysBetween(today, dueDate);
  const remainingKm = Math.min(serviceIntervalKm, dueKm - getCurrentOdometerKm(readings));
  const distanceFraction = 1 - remainingKm / serviceIntervalKm;
  const timeFraction = 1 - remainingDays / countDaysBetween(baseline.date, dueDate);

  let status: ExpiryStatus = 'valid';
  if (remainingDays <= 0 || remainingKm <= 0) {
    status = 'overdue';
  } else if (
    remainingDays <= SERVICE_NOTICE_DAYS ||
    remainingKm <= serviceIntervalKm * SERVICE_NOTICE_FRACTION
  ) {
    status = 'due_soon';
  }

  return {
    status,
    lastServiceDate: lastService?.date ?? null,
    dueDate,
    dueKm,
    remainingDays,
    remainingKm,
    nearestLimit: distanceFraction >= timeFraction ? 'distance' : 'time',
    usedFraction: Math.max(distanceFraction, timeFraction),
  };
}
