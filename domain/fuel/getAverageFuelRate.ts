import type { FuelLog } from './buildFuelSeries';
import { sumFuelIntervals } from './calculateConsumption';

/** The whole log's L/100 km, or its cost per km for an electric vehicle. */
export function getAverageFuelRate({
  consumption,
  isElectric,
}: FuelLog): { value: number; isEstimate: boolean } | null {
  if (isElectric) {
    const { cost, distanceKm } = sumFuelIntervals(consumption.segments);
    return distanceKm > 0 ? { value: cost / distanceKm, isEstimate: false } : null;
  }
  const value = consumption.averageLitresPer100Km ?? consumption.estimatedLitresPer100Km;
  return value === null ? null : { value, isEstimate: consumption.averageLitresPer100Km === null };
}
