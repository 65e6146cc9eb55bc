import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlannedStop } from '../../../domain/delivery/planRoute';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Screen } from '../../components/screen/Screen';
import { spacing } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import type { RouteProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { DropoffSheet } from './components/DropoffSheet';
import { RouteMap } from './components/RouteMap';
import { StopDetails } from './components/StopDetails';
import { StopList } from './components/StopList';
import { TripLocationBanner } from './components/TripLocationBanner';
import { TripProblemButton } from './components/TripProblemButton';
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
    const needsPickup = stop.purpose === 'dropoff' && stop.trip.status === 'accepted';
    return (
      <Button
        label={t(needsPickup ? 'delivery.pickUpFirst' : `delivery.confirmations.${stop.purpose}`)}
        isDisabled={needsPickup}
        onPress={() => confirmStop(stop)}
      />
    );
  }

  return (
    <Screen
      title={t('delivery.trip')}
      subtitle={
        selectedStop &&
        joinDetails(
          t('delivery.stopCount', { count: stops.length }),
          position && t('delivery.straightLine', { distance: formatDistance(totalDistanceKm) }),
        )
      }
      hasPadding={!selectedStop}
      errorMessage={errorMessage}
      footer={selectedStop && renderFooter(selectedStop)}
    >
      <QueryBoundary query={query}>
        {() =>
          selectedStop ? (
            <>
              <RouteMap
                markers={stops.map(({ id, lat, lng, label }, index) => ({
                  id,
                  lat,
                  lng,
                  label: String(index + 1),
                  accessibilityLabel: label,
                  isHighlighted: id === selectedStop.id,
                }))}
                route={position ? [position, ...stops] : stops}
                userPosition={position}
                onPressMarker={setSelectedStopId}
              />
              <View style={styles.details}>
                <StopDetails stop={selectedStop} />
                {!position && <TripLocationBanner />}
                <StopList
                  stops={stops}
                  selectedStopId={selectedStop.id}
                  onSelect={setSelectedStopId}
                />
                <TripProblemButton trip={selectedStop.trip} runAction={runAction} />
              </View>
            </>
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
      {dropoffStop && <DropoffSheet stop={dropoffStop} onClose={() => setDropoffStop(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
});
