import { useMemo, useState, type ReactNode } from 'react';
import {
  Animated,
  PanResponder,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeTouchEvent,
} from 'react-native';
import { applyTouchMove, INITIAL_PHOTO_TRANSFORM, type TouchPoint } from './applyTouchMove';

const MIN_SWIPE_DISTANCE = 48;

interface ZoomablePhotoProps {
  /** Called for a sideways swipe while the photo is not enlarged. */
  onSwipe(indexDelta: number): void;
  children: ReactNode;
}

function getTouchPoints(touches: NativeTouchEvent[]): TouchPoint[] {
  return touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY }));
}

/** Two fingers enlarge the photo, and one finger then moves it. */
export function ZoomablePhoto({ onSwipe, children }: ZoomablePhotoProps) {
  const { width, height } = useWindowDimensions();
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());

  const { panHandlers } = useMemo(() => {
    let transform = INITIAL_PHOTO_TRANSFORM;
    let previousPoints: TouchPoint[] = [];
    let canSwipe = true;

    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderGrant({ nativeEvent }) {
        previousPoints = getTouchPoints(nativeEvent.touches);
        canSwipe = transform.scale === 1;
      },
      onPanResponderMove({ nativeEvent }) {
        const points = getTouchPoints(nativeEvent.touches);
        transform = applyTouchMove(transform, previousPoints, points, { width, height });
        previousPoints = points;
        canSwipe &&= points.length === 1;
        scale.setValue(transform.scale);
        offset.setValue(transform);
      },
      onPanResponderRelease(_event, { dx, dy }) {
        if (canSwipe && Math.abs(dx) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(dy))) {
          onSwipe(-Math.sign(dx));
        }
      },
    });
  }, [height, offset, onSwipe, scale, width]);

  return (
    <View style={styles.frame} {...panHandlers}>
      <Animated.View
        style={[styles.photo, { transform: [...offset.getTranslateTransform(), { scale }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, photo: { flex: 1 } });
