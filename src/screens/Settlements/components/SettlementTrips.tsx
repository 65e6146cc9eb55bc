import { useTranslation } from 'react-i18next';
import type { Settlement } from '../../../../domain/earnings/settlement';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { ListCard } from '../../../components/layout/ListCard';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useLocalQuery } from '../../../hooks/useRecords';
import { sortDescending } from '../../../utils/sortDescending';
import { DeliveredTripRow } from '../../Earnings/components/DeliveredTripRow';

export function SettlementTrips({ settlement: { tripIds } }: { settlement: Settlement }) {
  const { t } = useTranslation();
  const query = useLocalQuery(['settlementTrips', tripIds], ['trips'], async database => {
    const trips = await Promise.all(tripIds.map(id => database.findRecord('trips', id)));
    return sortDescending(
      trips.filter(trip => trip !== null),
      trip => trip.deliveredAt ?? 0,
    );
  });

  return (
    <>
      <SectionTitle title={t('earnings.tripCount', { count: tripIds.length })} />
      <QueryBoundary query={query} skeleton={<Skeleton shape="rows" count={1} />}>
        {trips => (
          <ListCard>
            {trips.map(trip => (
              <DeliveredTripRow key={trip.id} trip={trip} />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
    </>
  );
}
