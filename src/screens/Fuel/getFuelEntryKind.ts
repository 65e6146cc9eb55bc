import type { FuelLog } from '../../../domain/fuel/buildFuelSeries';

/** Selects the group of fuel translations that suits the vehicle. */
export function getFuelEntryKind(log: FuelLog): 'charge' | 'fillUp' {
  return log.isElectric ? 'charge' : 'fillUp';
}
