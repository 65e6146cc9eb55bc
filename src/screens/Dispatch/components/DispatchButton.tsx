import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { useServerTime } from '../../../hooks/useServerTime';
import { useLatestTrip } from '../hooks/useLatestTrip';

/** Renders nothing while an offer for the order is open. */
export function DispatchButton({ orderId, isPrimary }: { orderId: string; isPrimary: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const serverTime = useServerTime();
  const trip = useLatestTrip(orderId);

  if (trip === undefined || (trip?.status === 'offered' && trip.expiresAt > serverTime)) {
    return null;
  }
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      icon="bicycle-outline"
      label={t(trip ? 'delivery.offerAgain' : 'delivery.findDriver')}
      onPress={() => navigation.navigate('Dispatch', { orderId })}
    />
  );
}
