import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../domain/delivery/trip';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

export function DeliveredTripRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber, formatReference } = useFormatters();
  const reference = formatReference('ORD', { id: trip.orderId, number: trip.orderNumber });

  return (
    <ListRow
      title={trip.stops.at(-1)?.label || reference}
      subtitle={[
        t('earnings.fromShop', { name: trip.retailerName }),
        joinDetails(reference, trip.deliveredAt !== null && formatDateTime(trip.deliveredAt)),
      ].join('\n')}
      value={formatNumber(trip.fee)}
    />
  );
}
