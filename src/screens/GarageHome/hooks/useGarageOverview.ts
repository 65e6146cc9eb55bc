import { getKigaliDate } from '../../../../domain/time/kigaliTime';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLocalQuery } from '../../../hooks/useRecords';
import { loadGarageOverview } from '../../../services/jobs/loadGarageOverview';

export function useGarageOverview(businessId: string) {
  const date = getKigaliDate(useCurrentTime());

  return useLocalQuery(
    ['garageOverview', businessId, date],
    ['jobs', 'quotes', 'invoices', 'payments'],
    database => loadGarageOverview(database, businessId, date),
  );
}
