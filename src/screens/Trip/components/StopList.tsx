import { useTranslation } from 'react-i18next';
import type { PlannedStop } from '../../../../domain/delivery/planRoute';
import { AppText } from '../../../components/content/AppText';
import { MapPin } from '../../../components/content/MapPin';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

interface StopListProps {
  stops: PlannedStop[];
  selectedStopId: string;
  onSelect(stopId: string): void;
}

export function StopList({ stops, selectedStopId, onSelect }: StopListProps) {
  const { t } = useTranslation();
  const { formatNumber, formatReference } = useFormatters();

  return (
    <ListCard>
      {stops.map(({ id, label, purpose, trip }, index) => (
        <ListRow
          key={id}
          leading={<MapPin label={String(index + 1)} isHighlighted={id === selectedStopId} />}
          title={label}
          subtitle={joinDetails(
            t(`delivery.purposes.${purpose}`),
            formatReference('ORD', { id: trip.orderId, number: trip.orderNumber }),
            purpose !== 'dropoff' && t('orders.itemCount', { count: trip.itemCount }),
          )}
          trailing={
            <AppText variant="subheading">
              {purpose === 'dropoff' && formatNumber(trip.fee)}
            </AppText>
          }
          onPress={() => onSelect(id)}
        />
      ))}
    </ListCard>
  );
}
