import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { DISPATCH_RADIUS_KM } from '../../../../domain/delivery/dispatch';
import { OptionRow } from '../../../components/controls/OptionRow';
import { Banner } from '../../../components/feedback/Banner';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { ListCard } from '../../../components/layout/ListCard';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { joinDetails } from '../../../utils/joinDetails';

const REFRESH_INTERVAL_MS = 15_000;

interface NearbyDriverListProps {
  orderId: string;
  /** A driver's id, or null for a broadcast. */
  value: string | null;
  onChange(driverId: string | null): void;
}

export function NearbyDriverList({ orderId, value, onChange }: NearbyDriverListProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    queryKey: ['nearbyDrivers', orderId],
    queryFn: () => account.callFunction('listNearbyDrivers', { orderId }),
    enabled: isOnline,
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });

  if (data?.length === 0) {
    return (
      <Banner
        tone="warning"
        icon="bicycle-outline"
        title={t('delivery.noDriversTitle')}
        message={t('delivery.noDriversMessage', { radius: DISPATCH_RADIUS_KM })}
      />
    );
  }
  return (
    <QueryBoundary
      query={{ data, error, refetch, isWaitingForNetwork: !isOnline && !data }}
      skeleton={<Skeleton shape="rows" count={2} />}
    >
      {drivers => (
        <ListCard>
          <OptionRow
            role="radio"
            option={{
              value: null,
              icon: 'megaphone-outline',
              label: t('delivery.allDrivers'),
              description: t('delivery.driverCount', { count: drivers.length }),
            }}
            isSelected={value === null}
            onPress={() => onChange(null)}
          />
          {drivers.map(({ id, name, vehicleName, distanceKm }) => (
            <OptionRow
              key={id}
              role="radio"
              option={{
                value: id,
                icon: 'person-outline',
                tone: 'info',
                label: name,
                description: joinDetails(
                  vehicleName,
                  t('delivery.within', { distance: formatDistance(distanceKm) }),
                ),
              }}
              isSelected={value === id}
              onPress={() => onChange(id)}
            />
          ))}
        </ListCard>
      )}
    </QueryBoundary>
  );
}
