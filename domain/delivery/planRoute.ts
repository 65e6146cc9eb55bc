import { calculateDistanceKm } from '../geo/calculateDistanceKm';
import type { Position } from '../records/fieldSchemas';
import { optimizeRoute, type RouteStop } from './optimizeRoute';
import type { Trip, TripStop } from './trip';

export interface PlannedStop extends TripStop, RouteStop {
  trip: Trip;
  purpose: 'pickup' | 'dropoff' | 'return';
  /** From the previous stop or the driver. null for the first stop when the position is unknown. */
  distanceKm: number | null;
}

function getPlannedStops(trip: Trip): PlannedStop[] {
  return trip.stops.map(stop => ({
    ...stop,
    id: `${trip.id}_${stop.kind}`,
    orderId: trip.orderId,
    trip,
    purpose: trip.failureReason === null ? stop.kind : 'return',
    distanceKm: null,
  }));
}

/** Without a position, the route starts from the pick-up of the oldest trip. */
export function planRoute(position: Position | null, trips: Trip[]): PlannedStop[] {
  const stops = [...trips]
    .sort((first, second) => first.offeredAt - second.offeredAt)
    .flatMap(getPlannedStops);
  const origin = position ?? stops[0];
  if (!origin) {
    return [];
  }
  return optimizeRoute(origin, stops).map((stop, index, route) => {
    const previousPosition = route[index - 1] ?? position;
    return { ...stop, distanceKm: previousPosition && calculateDistanceKm(previousPosition, stop) };
  });
}
