import { distanceBetween } from 'geofire-common';
import type { Position } from '../records/fieldSchemas';

/** The straight-line distance. */
export function calculateDistanceKm(from: Position, to: Position): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}
