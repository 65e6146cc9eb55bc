import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { MapPin } from '../../components/content/MapPin';
import { useTheme } from '../../components/theme/ThemeContext';
import type { MapViewProps } from '../views';

const KM_PER_DEGREE = 111;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeMapView({
  center,
  radiusKm,
  markers,
  userPosition,
  route,
  onPressMarker,
  onPressMap,
}: MapViewProps) {
  const { colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  // Rwanda is near the equator, so a degree of longitude is as long as a degree of latitude.
  const region = useMemo(() => {
    const delta = (2 * radiusKm) / KM_PER_DEGREE;
    return {
      latitude: center.lat,
      longitude: center.lng,
      latitudeDelta: delta,
      longitudeDelta: delta,
    };
  }, [center.lat, center.lng, radiusKm]);

  useEffect(() => {
    mapRef.current?.animateToRegion(region);
  }, [region]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      showsUserLocation={Boolean(userPosition)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        // Android reports a press on a marker to the map too.
        if (action !== 'marker-press') {
          onPressMap?.({ lat: coordinate.latitude, lng: coordinate.longitude });
        }
      }}
    >
      {route && (
        <Polyline
          coordinates={route.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }))}
          strokeColor={colors.brand}
          strokeWidth={3}
          lineDashPattern={[4, 8]}
        />
      )}
      {markers.map(marker => (
        <Marker
          key={marker.id}
          anchor={CENTER_ANCHOR}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={() => onPressMarker?.(marker.id)}
        >
          <MapPin label={marker.label} isHighlighted={marker.isHighlighted} />
        </Marker>
      ))}
    </MapView>
  );
}
