import { useMemo } from 'react';
import { getKigaliDate } from '../../domain/time/kigaliTime';
import {
  buildVehicleOverview,
  type VehicleOverview,
} from '../../domain/vehicles/buildVehicleOverview';
import type { QueryResult } from '../components/feedback/QueryBoundary';
import {
  loadAllVehicleRecords,
  loadVehicleRecords,
  VEHICLE_RECORD_COLLECTIONS,
} from '../services/vehicles/loadVehicleRecords';
import { useCurrentTime } from './useCurrentTime';
import { useLocalQuery } from './useRecords';

function useToday(): string {
  return getKigaliDate(useCurrentTime());
}

// The date is not in the query keys: a new key at midnight would unmount an open form.

/** data is null when the vehicle is missing or deleted. */
export function useVehicleOverview(vehicleId: string): QueryResult<VehicleOverview | null> {
  const today = useToday();
  const { data, error, refetch } = useLocalQuery(
    ['vehicleRecords', vehicleId],
    VEHICLE_RECORD_COLLECTIONS,
    async database => {
      const vehicle = await database.findRecord('vehicles', vehicleId);
      return vehicle && loadVehicleRecords(database, vehicle);
    },
  );
  const overview = useMemo(() => data && buildVehicleOverview(data, today), [data, today]);
  return { data: overview, error, refetch };
}

/** Every vehicle of the account, newest first. */
export function useVehicleOverviews(): QueryResult<VehicleOverview[]> {
  const today = useToday();
  const { data, error, refetch } = useLocalQuery(
    ['allVehicleRecords'],
    VEHICLE_RECORD_COLLECTIONS,
    loadAllVehicleRecords,
  );
  const overviews = useMemo(
    () => data?.map(records => buildVehicleOverview(records, today)),
    [data, today],
  );
  return { data: overviews, error, refetch };
}
