import type { ReportPeriod } from '../../../../domain/reports/reportPeriod';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalQuery } from '../../../hooks/useRecords';
import { loadDeliveredTrips } from '../../../services/delivery/loadDeliveredTrips';

export function useDeliveredTrips(period: ReportPeriod) {
  const { id } = useAccount();
  return useLocalQuery(['deliveredTrips', period], ['trips'], database =>
    loadDeliveredTrips(database, id, period),
  );
}
