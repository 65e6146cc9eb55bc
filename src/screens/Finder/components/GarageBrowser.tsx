import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/forms/SearchField';
import { MapPanelLayout } from '../../../components/layout/MapPanelLayout';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlatform } from '../../../hooks/useServices';
import type { ServiceRequestDraft } from '../../../navigation/vehicleRoutes';
import { useGarageSearch } from '../hooks/useGarageSearch';
import type { SearchOrigin } from '../hooks/useSearchOrigin';
import { GarageFilterChips } from './GarageFilterChips';
import { GarageResultList } from './GarageResultList';

/** More markers than this cover each other on a phone's map. The list has no limit. */
const MAX_MARKER_COUNT = 30;
const MIN_MAP_RADIUS_KM = 1;
/** Keeps the farthest marker inside the map's edge. */
const MAP_MARGIN_FACTOR = 1.25;

interface GarageBrowserProps {
  origin: SearchOrigin;
  draft?: ServiceRequestDraft;
  /** Replaces the map and segmentControl with a search field. */
  isSearching: boolean;
  segmentControl: ReactNode;
}

export function GarageBrowser({ origin, draft, isSearching, segmentControl }: GarageBrowserProps) {
  const { t } = useTranslation();
  const { MapView } = usePlatform();
  const { formatNumber } = useFormatters();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const search = useGarageSearch(origin.position, isSearching ? searchText : '');

  const selectedResult =
    search.results.find(result => result.id === selectedId) ?? search.results[0];
  const mappedResults = search.results.slice(0, MAX_MARKER_COUNT);
  const farthestKm = mappedResults.at(-1)?.distanceKm ?? search.radiusKm;
  const markers = mappedResults.map(({ garage }) => ({
    id: garage.id,
    lat: garage.lat,
    lng: garage.lng,
    label: garage.ratingCount > 0 ? formatNumber(garage.ratingAvg, 1) : '',
    accessibilityLabel: t('finder.marker', { name: garage.name }),
    isHighlighted: garage.id === selectedResult?.id,
  }));
  // Map tiles need a network.
  const map = MapView && isOnline && !isSearching && (
    <MapView
      center={origin.position}
      radiusKm={Math.max(MIN_MAP_RADIUS_KM, farthestKm * MAP_MARGIN_FACTOR)}
      markers={markers}
      userPosition={origin.townName ? null : origin.position}
      onPressMarker={setSelectedId}
    />
  );

  return (
    <MapPanelLayout map={map}>
      {isSearching ? (
        <SearchField
          autoFocus
          placeholder={t('finder.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      ) : (
        segmentControl
      )}
      <GarageFilterChips search={search} />
      <GarageResultList search={search} selectedResult={selectedResult} draft={draft} />
    </MapPanelLayout>
  );
}
