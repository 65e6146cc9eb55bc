import { useTranslation } from 'react-i18next';
import { DISPATCH_RADIUS_KM } from '../../../../domain/delivery/dispatch';
import type { TripOffer } from '../../../../domain/delivery/tripOffer';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useDriverTracker } from '../../../hooks/useDriverTracker';
import { useObservable } from '../../../hooks/useObservable';
import { useRecords } from '../../../hooks/useRecords';
import { useServerTime } from '../../../hooks/useServerTime';
import { sortDescending } from '../../../utils/sortDescending';
import { useDriverRoute } from '../../Trip/hooks/useDriverRoute';
import { TripOfferCard } from './TripOfferCard';

/** A separate component, so that its one-second timer runs only while there are offers. */
function TripOfferList({ offers }: { offers: TripOffer[] }) {
  const { t } = useTranslation();
  const serverTime = useServerTime();
  // Oldest first, so that a new offer does not move the one under the driver's thumb.
  const currentOffers = sortDescending(offers, offer => -offer.expiresAt).filter(
    offer => offer.expiresAt > serverTime,
  );

  if (currentOffers.length === 0) {
    return <WaitingForOffers />;
  }
  return (
    <>
      <SectionTitle title={t('delivery.offers')} />
      {currentOffers.map(offer => (
        <TripOfferCard key={offer.id} offer={offer} remainingMs={offer.expiresAt - serverTime} />
      ))}
    </>
  );
}

function WaitingForOffers() {
  const { t } = useTranslation();
  const isOnline = useObservable(useDriverTracker().onlineVehicleId) !== null;
  const { stops } = useDriverRoute();

  return (
    isOnline &&
    stops.length === 0 && (
      <>
        <SectionTitle title={t('delivery.offers')} />
        <ListCard>
          <ListRow
            icon="hourglass-outline"
            tone="neutral"
            title={t('delivery.noOffersTitle')}
            subtitle={t('delivery.noOffersMessage', { radius: DISPATCH_RADIUS_KM })}
          />
        </ListCard>
      </>
    )
  );
}

export function TripOffersSection() {
  const { data: offers = [] } = useRecords('offers', { view: 'unanswered' });
  return offers.length > 0 ? <TripOfferList offers={offers} /> : <WaitingForOffers />;
}
