import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../domain/delivery/trip';
import { Button } from '../../../components/controls/Button';
import type { RunAction } from '../../../hooks/useAction';
import { FailedDeliverySheet } from './FailedDeliverySheet';
import { ReleaseTripButton } from './ReleaseTripButton';

/** Releases a trip before its pick-up, and reports a failed delivery after it. */
export function TripProblemButton({ trip, runAction }: { trip: Trip; runAction: RunAction }) {
  const { t } = useTranslation();
  // The selected trip can change while the sheet is open.
  const [failedTrip, setFailedTrip] = useState<Trip>();

  return (
    <>
      {trip.status === 'accepted' && (
        <ReleaseTripButton tripId={trip.id} viewer="driver" runAction={runAction} />
      )}
      {trip.status === 'en_route' && trip.failureReason === null && (
        <Button
          variant="link"
          label={t('delivery.cannotDeliver')}
          onPress={() => setFailedTrip(trip)}
        />
      )}
      {failedTrip && (
        <FailedDeliverySheet trip={failedTrip} onClose={() => setFailedTrip(undefined)} />
      )}
    </>
  );
}
