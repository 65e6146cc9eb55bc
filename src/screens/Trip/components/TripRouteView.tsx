import { ScrollView, StyleSheet } from 'react-native';
import type { PlannedStop } from '../../../../domain/delivery/planRoute';
import type { Position } from '../../../../domain/records/fieldSchemas';
import { MapPanelLayout } from '../../../components/layout/MapPanelLayout';
import { spacing } from '../../../constants/theme';
import type { RunAction } from '../../../hooks/useAction';
import { usePlatform } from '../../../hooks/useServices';
import { RouteMap } from './RouteMap';
import { StopDetails } from './StopDetails';
import { StopList } from './StopList';
import { TripLocationBanner } from './TripLocationBanner';
import { TripProblemButton } from './TripProblemButton';

interface TripRouteViewProps {
  stops: PlannedStop[];
  selectedStop: PlannedStop;
  position: Position | null;
  runAction: RunAction;
  onSelect(stopId: string): void;
}

export function TripRouteView({
  stops,
  selectedStop,
  position,
  runAction,
  onSelect,
}: TripRouteViewProps) {
  const hasMap = usePlatform().MapView !== null;
  const map = hasMap && (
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
      onPressMarker={onSelect}
    />
  );

  return (
    <MapPanelLayout map={map}>
      <ScrollView
        style={styles.scrollView}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <StopDetails stop={selectedStop} />
        {!position && <TripLocationBanner />}
        <StopList stops={stops} selectedStopId={selectedStop.id} onSelect={onSelect} />
        <TripProblemButton trip={selectedStop.trip} runAction={runAction} />
      </ScrollView>
    </MapPanelLayout>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
