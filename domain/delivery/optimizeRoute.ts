import { findNearest } from '../geo/findNearest';
import type { Position } from '../records/fieldSchemas';

export interface RouteStop extends Position {
  id: string;
  orderId: string;
  kind: 'pickup' | 'dropoff';
  done: boolean;
}

/** Orders the remaining stops by nearest neighbour, with each order's pick-ups before its drop-offs. */
export function optimizeRoute<Stop extends RouteStop>(
  position: Position,
  stops: readonly Stop[],
): Stop[] {
  const remainingStops = stops.filter(stop => !stop.done);
  const route: Stop[] = [];
  let nextStop = findNearest(position, getEligibleStops(remainingStops));
  while (nextStop) {
    route.push(nextStop);
    remainingStops.splice(remainingStops.indexOf(nextStop), 1);
    nextStop = findNearest(nextStop, getEligibleStops(remainingStops));
  }
  return route;
}

function getEligibleStops<Stop extends RouteStop>(remainingStops: Stop[]): Stop[] {
  const uncollectedOrderIds = new Set(
    remainingStops.filter(stop => stop.kind === 'pickup').map(stop => stop.orderId),
  );
  return remainingStops.filter(
    stop => stop.kind === 'pickup' || !uncollectedOrderIds.has(stop.orderId),
  );
}
