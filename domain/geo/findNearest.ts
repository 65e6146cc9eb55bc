import type { Position } from '../records/fieldSchemas';
import { calculateDistanceKm } from './calculateDistanceKm';

/** Returns the first of equally near candidates, and null when there are none. */
export function findNearest<Candidate extends Position>(
  origin: Position,
  candidates: readonly Candidate[],
): Candidate | null {
  const distancesKm = candidates.map(candidate => calculateDistanceKm(origin, candidate));
  return candidates[distancesKm.indexOf(Math.min(...distancesKm))] ?? null;
}
