import { getKigaliDate, toKigaliMoment } from '../time/kigaliTime';
import {
  calculateLitresPer100Km,
  MIN_ESTIMATE_DISTANCE_KM,
  sumFuelIntervals,
  type Consumption,
  type FillUp,
} from './calculateConsumption';

export const FUEL_PERIODS = ['day', 'week', 'month', 'year'] as const;
export type FuelPeriod = (typeof FUEL_PERIODS)[number];

const BUCKETS_PER_PAGE: Record<FuelPeriod, number> = { day: 15, week: 7, month: 6, year: 5 };

export interface FuelBucket {
  startDate: string;
  spentAmount: number;
  litresPer100Km: number | null;
  costPerKm: number | null;
}

export interface FuelLog {
  entries: readonly FillUp[];
  consumption: Consumption;
  isElectric: boolean;
}

export interface FuelSeries {
  /** Consecutive Kigali periods, oldest first. Empty when the log is empty. */
  buckets: FuelBucket[];
  hasEarlierPage: boolean;
}

/** Returns the intervals that the rates come from, and the distance that a rate requires. */
function selectRateBasis({ consumption, isElectric }: FuelLog) {
  if (isElectric) {
    return { intervals: consumption.segments, minimumDistanceKm: 1 };
  }
  return consumption.intervals.length > 0
    ? { intervals: consumption.intervals, minimumDistanceKm: 1 }
    : { intervals: consumption.segments, minimumDistanceKm: MIN_ESTIMATE_DISTANCE_KM };
}

/** endDate is exclusive. */
function filterByDate<Item extends { date: string }>(
  items: readonly Item[],
  startDate: string,
  endDate: string,
): Item[] {
  return items.filter(({ date }) => date >= startDate && date < endDate);
}

/** Page 0 ends at the period of the latest entry; a higher pageIndex is earlier. */
export function buildFuelSeries(log: FuelLog, period: FuelPeriod, pageIndex = 0): FuelSeries {
  if (log.entries.length === 0) {
    return { buckets: [], hasEarlierPage: false };
  }
  const { intervals, minimumDistanceKm } = selectRateBasis(log);
  const bucketCount = BUCKETS_PER_PAGE[period];
  const latestDate = log.entries.reduce((latest, { date }) => (date > latest ? date : latest), '');
  const pageStart = toKigaliMoment(latestDate)
    .startOf(period === 'week' ? 'isoWeek' : period)
    .subtract((pageIndex + 1) * bucketCount - 1, period);
  const getStartDate = (bucketIndex: number) =>
    getKigaliDate(pageStart.clone().add(bucketIndex, period).valueOf());

  const [firstDate, nextPageDate] = [getStartDate(0), getStartDate(bucketCount)];
  const pageEntries = filterByDate(log.entries, firstDate, nextPageDate);
  const pageIntervals = filterByDate(intervals, firstDate, nextPageDate);

  function buildBucket(startDate: string, nextStartDate: string): FuelBucket {
    const entries = filterByDate(pageEntries, startDate, nextStartDate);
    const totals = sumFuelIntervals(filterByDate(pageIntervals, startDate, nextStartDate));
    const hasRates = totals.distanceKm >= minimumDistanceKm;
    return {
      startDate,
      spentAmount: entries.reduce((sum, entry) => sum + entry.cost, 0),
      litresPer100Km: hasRates && totals.litres > 0 ? calculateLitresPer100Km(totals) : null,
      costPerKm: hasRates ? totals.cost / totals.distanceKm : null,
    };
  }

  return {
    buckets: Array.from({ length: bucketCount }, (_, index) =>
      buildBucket(getStartDate(index), getStartDate(index + 1)),
    ),
    hasEarlierPage: log.entries.some(entry => entry.date < firstDate),
  };
}
