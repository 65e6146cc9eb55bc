import type { Trip } from '../../../../domain/delivery/trip';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

export function DeliveredTripRow({ trip }: { trip: Trip }) {
  const { formatDateTime, formatNumber, formatReference } = useFormatters();

  return (
    <ListRow
      title={trip.stops.map(stop => stop.label).join(' → ')}
      subtitle={joinDetails(
        formatReference('ORD', { id: trip.orderId, number: trip.orderNumber }),
        trip.deliveredAt !== null && formatDateTime(trip.deliveredAt),
      )}
      value={formatNumber(trip.fee)}
    />
  );
}
