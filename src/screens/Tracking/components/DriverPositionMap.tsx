import { useTranslation } from 'react-i18next';
import { buildOrderStops } from '../../../../domain/delivery/dispatch';
import { calculateDistanceKm } from '../../../../domain/geo/calculateDistanceKm';
import type { Order } from '../../../../domain/orders/order';
import { MS_PER_MINUTE } from '../../../../domain/time/kigaliTime';
import { AppText } from '../../../components/content/AppText';
import { Column } from '../../../components/layout/Column';
import { StaticMapFrame } from '../../../components/layout/StaticMapFrame';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecord } from '../../../hooks/useRecords';
import { useServerTime } from '../../../hooks/useServerTime';
import { usePlatform } from '../../../hooks/useServices';
import { RouteMap } from '../../Trip/components/RouteMap';

const MAP_HEIGHT = 200;
const STALE_AGE_MS = 2 * MS_PER_MINUTE;

function PositionAge({ updatedAt }: { updatedAt: number }) {
  const { t } = useTranslation();
  const ageMs = Math.max(0, useServerTime() - updatedAt);

  return (
    <AppText variant="label" color={ageMs < STALE_AGE_MS ? 'success' : 'warning'}>
      {ageMs < MS_PER_MINUTE
        ? t('delivery.positionSecondsAgo', { seconds: Math.floor(ageMs / 1000) })
        : t('delivery.positionMinutesAgo', { minutes: Math.floor(ageMs / MS_PER_MINUTE) })}
    </AppText>
  );
}

/** Renders nothing once the trip is no longer tracked. */
export function DriverPositionMap({ order, tripId }: { order: Order; tripId: string }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const hasMap = usePlatform().MapView !== null;
  const { data: record } = useRecord('tripPositions', tripId);

  if (!record) {
    return null;
  }
  const { position, driver, updatedAt } = record;
  if (!position) {
    return (
      <AppText variant="caption" color="muted">
        {t('delivery.positionPending')}
      </AppText>
    );
  }

  const stops = buildOrderStops(order);
  const remainingStops = stops.slice(order.status === 'packed' ? 0 : 1);
  const [nextStop] = remainingStops;
  const stopMarkers = stops.map(({ kind, lat, lng, label }, index) => ({
    id: kind,
    lat,
    lng,
    label: String(index + 1),
    accessibilityLabel: label,
  }));
  const driverMarker = {
    ...position,
    id: 'driver',
    label: [...driver.name][0] ?? '',
    accessibilityLabel: t('delivery.driverPosition'),
    isHighlighted: true,
  };

  return (
    <Column gap="sm">
      {hasMap && (
        <StaticMapFrame height={MAP_HEIGHT}>
          <RouteMap
            markers={[...stopMarkers, driverMarker]}
            route={[position, ...remainingStops]}
          />
        </StaticMapFrame>
      )}
      <Column>
        {nextStop && (
          <AppText variant="bodyStrong">
            {t('delivery.distanceFromStop', {
              distance: formatDistance(calculateDistanceKm(position, nextStop)),
              name: nextStop.label,
            })}
          </AppText>
        )}
        <PositionAge updatedAt={updatedAt} />
      </Column>
    </Column>
  );
}
