import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { TripOffer } from '../../../../domain/delivery/tripOffer';
import { findNearest } from '../../../../domain/geo/findNearest';
import { AppText } from '../../../components/content/AppText';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { Banner } from '../../../components/feedback/Banner';
import { ErrorBanner } from '../../../components/feedback/ErrorBanner';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { TOWNS } from '../../../constants/towns';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { joinDetails } from '../../../utils/joinDetails';
import { TripLegRow } from '../../Trip/components/TripLegRow';
import { OfferCountdown } from './OfferCountdown';

function OfferAnswer({ offer }: { offer: TripOffer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { runAction, errorMessage } = useAction();

  async function acceptOffer() {
    await account.callFunction('acceptTrip', { tripId: offer.tripId });
    navigation.navigate('Trip');
  }

  if (offer.status === 'taken') {
    return (
      <Banner
        tone="neutral"
        icon="close-circle-outline"
        title={t('delivery.taken')}
        message={t('delivery.takenMessage')}
      />
    );
  }
  return (
    <>
      <ErrorBanner message={isOnline ? errorMessage : t('common.onlineOnly')} />
      <ButtonPair
        secondary={{
          label: t('delivery.decline'),
          onPress: () =>
            runAction(() => account.outbox.submitCommand('declineOffer', { offerId: offer.id })),
        }}
        primary={{
          label: t('delivery.accept'),
          isDisabled: !isOnline,
          onPress: () => runAction(acceptOffer),
        }}
      />
    </>
  );
}

export function TripOfferCard({ offer, remainingMs }: { offer: TripOffer; remainingMs: number }) {
  const { t } = useTranslation();
  const { formatMoney, formatDistance } = useFormatters();
  const { pickupDistanceKm, dropoffDistanceKm } = offer;
  const isOpen = offer.status === 'open';

  return (
    <Card isHighlighted={isOpen}>
      <Row>
        <Column flex={1}>
          <AppText variant="display">{formatMoney(offer.fee)}</AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(
              t('delivery.straightLine', {
                distance: formatDistance(pickupDistanceKm + dropoffDistanceKm),
              }),
              t('orders.itemCount', { count: offer.itemCount }),
            )}
          </AppText>
        </Column>
        {isOpen && <OfferCountdown remainingMs={remainingMs} />}
      </Row>
      <Divider />
      <TripLegRow
        kind="pickup"
        title={offer.retailerName}
        detail={t('delivery.pickupWithin', { distance: formatDistance(pickupDistanceKm) })}
      />
      <TripLegRow
        kind="dropoff"
        title={t('delivery.nearArea', { area: findNearest(offer.dropoffArea, TOWNS)?.name })}
        detail={joinDetails(t('delivery.purposes.dropoff'), formatDistance(dropoffDistanceKm))}
      />
      {offer.note !== '' && <Banner tone="info" icon="chatbox-outline" message={offer.note} />}
      <OfferAnswer offer={offer} />
    </Card>
  );
}
