import { calculateDistanceKm } from '../../../../domain/geo/calculateDistanceKm';
import type { Position } from '../../../../domain/records/fieldSchemas';
import { usePlatform } from '../../../hooks/useServices';
import type { MapViewProps } from '../../../platform/views';
import { sortDescending } from '../../../utils/sortDescending';

const MINIMUM_RADIUS_KM = 0.4;
/** Keeps the outermost markers clear of the edge. */
const RADIUS_MARGIN = 1.35;

function calculateMidpoint(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

type RouteMapProps = Omit<MapViewProps, 'center' | 'radiusKm'> & { route: Position[] };

/** Fills its parent with a map that fits its markers and route, which must not be empty. */
export function RouteMap({ route, markers, ...mapProps }: RouteMapProps) {
  const { MapView } = usePlatform();
  if (!MapView) {
    return null;
  }

  const positions = [...route, ...markers];
  const center = {
    lat: calculateMidpoint(positions.map(position => position.lat)),
    lng: calculateMidpoint(positions.map(position => position.lng)),
  };
  const radiusKm = Math.max(
    MINIMUM_RADIUS_KM,
    ...positions.map(position => calculateDistanceKm(center, position) * RADIUS_MARGIN),
  );

  return (
    <MapView
      {...mapProps}
      center={center}
      radiusKm={radiusKm}
      route={route}
      // The highlighted marker is drawn last, over any other at the same address.
      markers={sortDescending(markers, marker => (marker.isHighlighted ? 0 : 1))}
    />
  );
}
