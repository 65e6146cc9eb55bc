import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline, Rect } from 'react-native-svg';
import type { Position } from '../../domain/records/fieldSchemas';
import { MapPin } from '../../src/components/content/MapPin';
import { Touchable } from '../../src/components/controls/Touchable';
import { useTheme } from '../../src/components/theme/ThemeContext';
import type { MapViewProps } from '../../src/platform/views';

const KM_PER_DEGREE = 111;
const PIN_RADIUS = 19;

function MapBackground() {
  const { isDark } = useTheme();
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width="100" height="100" fill={isDark ? '#23262B' : '#ECEFE9'} />
      <Path
        d="M68 0H100V32Q72 34 68 0ZM0 66Q24 56 30 100H0Z"
        fill={isDark ? '#1F3226' : '#D3E8D0'}
      />
      <Path
        d="M0 38Q30 46 52 38T100 42M18 0Q20 50 46 100M0 80Q50 62 100 68M80 0Q74 50 68 100"
        fill="none"
        stroke={isDark ? '#383C44' : '#FFFFFF'}
        strokeWidth="2.2"
      />
    </Svg>
  );
}

/** Draws markers at their true relative positions, over a decorative background. */
export function FakeMapView({
  center,
  radiusKm,
  markers,
  userPosition,
  route,
  onPressMarker,
  onPressMap,
}: MapViewProps) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 320, height: 200 });
  const pixelsPerDegree = (Math.min(width, height) / (2 * radiusKm)) * KM_PER_DEGREE;
  const projectPosition = ({ lat, lng }: Position) => ({
    x: width / 2 + (lng - center.lng) * pixelsPerDegree,
    y: height / 2 - (lat - center.lat) * pixelsPerDegree,
  });
  const userPoint = userPosition && projectPosition(userPosition);

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => Boolean(onPressMap)}
        onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
          onPressMap?.({
            lat: center.lat - (locationY - height / 2) / pixelsPerDegree,
            lng: center.lng + (locationX - width / 2) / pixelsPerDegree,
          })
        }
      >
        <MapBackground />
        <Svg style={StyleSheet.absoluteFill} width={width} height={height}>
          {route && (
            <Polyline
              points={route
                .map(projectPosition)
                .map(({ x, y }) => `${x},${y}`)
                .join(' ')}
              fill="none"
              stroke={colors.brand}
              strokeWidth={3}
              strokeDasharray="2 8"
              strokeLinecap="round"
            />
          )}
          {userPoint && (
            <Circle cx={userPoint.x} cy={userPoint.y} r={20} fill="#0A84FF" opacity={0.18} />
          )}
          {userPoint && (
            <Circle
              cx={userPoint.x}
              cy={userPoint.y}
              r={8}
              fill="#0A84FF"
              stroke="#FFFFFF"
              strokeWidth={3}
            />
          )}
        </Svg>
      </View>
      {markers.map(marker => {
        const { x, y } = projectPosition(marker);
        return (
          <Touchable
            key={marker.id}
            aria-label={marker.accessibilityLabel}
            onPress={onPressMarker && (() => onPressMarker(marker.id))}
            style={[styles.marker, { left: x - PIN_RADIUS, top: y - PIN_RADIUS }]}
          >
            <MapPin label={marker.label} isHighlighted={marker.isHighlighted} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  marker: { position: 'absolute' },
});
