import type { TFunction } from 'i18next';
import type { PlannedStop } from '../../../domain/delivery/planRoute';
import type { Formatters } from '../../utils/createFormatters';
import { joinDetails } from '../../utils/joinDetails';

export function describeStop(
  t: TFunction,
  { formatDistance }: Formatters,
  stop: PlannedStop,
): string {
  return joinDetails(
    t(`delivery.purposes.${stop.purpose}`),
    stop.distanceKm !== null && formatDistance(stop.distanceKm),
  );
}
