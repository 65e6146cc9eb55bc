import { useLocalQuery } from '../../../hooks/useRecords';
import { loadJobDebts } from '../../../services/jobs/loadJobDebts';

export function useJobDebts(businessId: string) {
  return useLocalQuery(
    ['jobDebts', businessId],
    ['jobs', 'quotes', 'invoices', 'payments'],
    database => loadJobDebts(database, businessId),
  );
}
