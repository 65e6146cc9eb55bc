import { useTranslation } from 'react-i18next';
import type { TripOffer } from '../../../../domain/delivery/tripOffer';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useRecords } from '../../../hooks/useRecords';
import { useServerTime } from '../../../hooks/useServerTime';
import { sortDescending } from '../../../utils/sortDescending';
import { NoOffersSection } from './NoOffersSection';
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
    return <NoOffersSection />;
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

export function TripOffersSection() {
  const { data: offers = [] } = useRecords('offers', { view: 'unanswered' });
  return offers.length > 0 ? <TripOfferList offers={offers} /> : <NoOffersSection />;
}
