import type { FuelBucket } from './buildFuelSeries';

export type FuelMetric = 'litresPer100Km' | 'costPerKm';

export interface FuelTrend {
  startDate: string;
  value: number;
  /** Against the previous bucket that has a value, in whole percent. */
  change: { percent: number; startDate: string } | null;
}

/** Returns the metric's latest value, or null when no bucket has one. */
export function findFuelTrend(buckets: FuelBucket[], metric: FuelMetric): FuelTrend | null {
  const points = buckets.flatMap(({ startDate, [metric]: value }) =>
    value === null ? [] : [{ startDate, value }],
  );
  const latest = points.at(-1);
  const previous = points.at(-2);
  if (!latest) {
    return null;
  }
  if (!previous?.value) {
    return { ...latest, change: null };
  }
  const percent = Math.round((latest.value / previous.value - 1) * 100);
  return { ...latest, change: { percent, startDate: previous.startDate } };
}
