import { useMemo } from 'react';
import { planRoute } from '../../../../domain/delivery/planRoute';
import { useAccount } from '../../../hooks/useAccount';
import { useDriverTracker } from '../../../hooks/useDriverTracker';
import { useObservable } from '../../../hooks/useObservable';
import { useRecords } from '../../../hooks/useRecords';

/** The remaining stops of all the driver's trips, in visiting order from the current position. */
export function useDriverRoute() {
  const position = useObservable(useDriverTracker().position);
  const query = useRecords('trips', { view: 'active', where: { driverId: useAccount().id } });
  const stops = useMemo(() => planRoute(position, query.data ?? []), [position, query.data]);
  return { query, position, stops };
}
