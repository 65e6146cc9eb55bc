import { compareReadings } from '../vehicles/odometerReadings';
import type { FuelEntry } from './fuelEntry';

/** Over a shorter distance, the unknown tank level makes an estimate meaningless. */
export const MIN_ESTIMATE_DISTANCE_KM = 1000;

export type FillUp = Pick<
  FuelEntry,
  'id' | 'date' | 'litres' | 'cost' | 'odometerKm' | 'fullTank'
> & {
  hasMissedFillUp?: boolean;
};

interface FuelTotals {
  litres: number;
  cost: number;
  distanceKm: number;
}

/** entryId and date are those of the closing fill-up. */
export interface FuelInterval extends FuelTotals {
  entryId: string;
  date: string;
  litresPer100Km: number;
}

export interface Consumption {
  /** From each full tank to the next. */
  intervals: FuelInterval[];
  /** From each entry to the next, whatever the tank level. */
  segments: FuelInterval[];
  /** Weighted by distance; null without an interval. */
  averageLitresPer100Km: number | null;
  /** From segments; null when there is an average, or under MIN_ESTIMATE_DISTANCE_KM. */
  estimatedLitresPer100Km: number | null;
}

export function sumFuelIntervals(intervals: FuelInterval[]): FuelTotals {
  const totals = { litres: 0, cost: 0, distanceKm: 0 };
  for (const interval of intervals) {
    totals.litres += interval.litres;
    totals.cost += interval.cost;
    totals.distanceKm += interval.distanceKm;
  }
  return totals;
}

export function calculateLitresPer100Km({ litres, distanceKm }: FuelTotals): number {
  return (litres * 100) / distanceKm;
}

function buildIntervals(
  sortedEntries: FillUp[],
  isBoundary: (entry: FillUp) => boolean,
): FuelInterval[] {
  const intervals: FuelInterval[] = [];
  let startKm: number | null = null;
  let litres = 0;
  let cost = 0;

  for (const entry of sortedEntries) {
    litres += entry.litres;
    cost += entry.cost;
    if (entry.hasMissedFillUp) {
      startKm = null;
    }
    if (!isBoundary(entry)) {
      continue;
    }
    // Two offline phones can record the same reading, which would give a distance of 0.
    if (startKm !== null && entry.odometerKm > startKm) {
      const totals = { litres, cost, distanceKm: entry.odometerKm - startKm };
      intervals.push({
        ...totals,
        entryId: entry.id,
        date: entry.date,
        litresPer100Km: calculateLitresPer100Km(totals),
      });
    }
    startKm = entry.odometerKm;
    litres = 0;
    cost = 0;
  }
  return intervals;
}

/** entries can be in any order. Results are unrounded. */
export function calculateConsumption(entries: readonly FillUp[]): Consumption {
  const sortedEntries = [...entries].sort(compareReadings);
  const intervals = buildIntervals(sortedEntries, entry => entry.fullTank);
  const segments = buildIntervals(sortedEntries, () => true);
  const segmentTotals = sumFuelIntervals(segments.filter(segment => segment.litres > 0));
  const canEstimate =
    intervals.length === 0 && segmentTotals.distanceKm >= MIN_ESTIMATE_DISTANCE_KM;

  return {
    intervals,
    segments,
    averageLitresPer100Km:
      intervals.length > 0 ? calculateLitresPer100Km(sumFuelIntervals(intervals)) : null,
    estimatedLitresPer100Km: canEstimate ? calculateLitresPer100Km(segmentTotals) : null,
  };
}
