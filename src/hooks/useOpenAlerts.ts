import { sortHealthAlerts, type HealthAlert } from '../../domain/health/deriveHealthAlerts';
import { useVehicleOverviews } from './useVehicleOverview';

/** The open alerts of all the account's vehicles, overdue ones first. Empty while loading. */
export function useOpenAlerts(): HealthAlert[] {
  const { data: overviews = [] } = useVehicleOverviews();
  return sortHealthAlerts(overviews.flatMap(overview => overview.alerts));
}
