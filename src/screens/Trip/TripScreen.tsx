import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlannedStop } from '../../../domain/delivery/planRoute';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Screen } from '../../components/screen/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import type { RouteProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { MessageButton } from '../Messages/components/MessageButton';
import { DropoffSheet } from './components/DropoffSheet';
import { TripRouteView } from './components/TripRouteView';
import { useDriverRoute } from './hooks/useDriverRoute';

export function TripScreen({ navigation }: RouteProps<'Trip'>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { outbox } = useAccount();
  const { runAction, errorMessage } = useAction();
  const { query, position, stops } = useDriverRoute();
  const [selectedStopId, setSelectedStopId] = useState<string>();
  // Held here, because a new position can reorder the stops while the sheet is open.
  const [dropoffStop, setDropoffStop] = useState<PlannedStop>();
  const selectedStop = stops.find(stop => stop.id === selectedStopId) ?? stops[0];
  const totalDistanceKm = stops.reduce((sum, stop) => sum + (stop.distanceKm ?? 0), 0);

  function confirmStop(stop: PlannedStop) {
    if (stop.purpose === 'dropoff') {
      return setDropoffStop(stop);
    }
    const commandName = stop.purpose === 'pickup' ? 'confirmPickup' : 'confirmReturn';
    return runAction(() => outbox.submitCommand(commandName, { tripId: stop.trip.id }));
  }

  function renderFooter(stop: PlannedStop) {
    const isPickupPending = stop.purpose === 'dropoff' && stop.trip.status === 'accepted';
    return (
      <Button
        label={t(
          isPickupPending ? 'delivery.pickUpFirst' : `delivery.confirmations.${stop.purpose}`,
        )}
        isDisabled={isPickupPending}
        onPress={() => confirmStop(stop)}
      />
    );
  }

  return (
    <>
      <Screen
        title={t('delivery.trip')}
        subtitle={
          selectedStop &&
          joinDetails(
            t('delivery.stopCount', { count: stops.length }),
            position && formatDistance(totalDistanceKm),
          )
        }
        actions={selectedStop && <MessageButton subject={{ orderId: selectedStop.trip.orderId }} />}
        isScrollable={!selectedStop}
        hasPadding={!selectedStop}
        errorMessage={errorMessage}
        footer={selectedStop && renderFooter(selectedStop)}
      >
        <QueryBoundary query={query}>
          {() =>
            selectedStop ? (
              <TripRouteView
                stops={stops}
                selectedStop={selectedStop}
                position={position}
                runAction={runAction}
                onSelect={setSelectedStopId}
              />
            ) : (
              <EmptyState
                icon="checkmark-done"
                title={t('delivery.noStopsTitle')}
                message={t('delivery.noStopsMessage')}
                action={{ label: t('common.done'), onPress: navigation.goBack }}
              />
            )
          }
        </QueryBoundary>
      </Screen>
      {/* Outside Screen, whose children remount when the last stop changes isScrollable. */}
      {dropoffStop && <DropoffSheet stop={dropoffStop} onClose={() => setDropoffStop(undefined)} />}
    </>
  );
}
