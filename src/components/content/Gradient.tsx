import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradients } from '../../constants/theme';

interface GradientProps {
  name?: keyof typeof gradients;
  borderRadius?: number;
}

/** Fills its parent, behind the siblings that follow it. */
export const Gradient = memo(function GradientContent({
  name = 'brand',
  borderRadius,
}: GradientProps) {
  const gradientId = useId();
  const [startColor, endColor] = gradients[name];

  return (
    <View style={[styles.container, { borderRadius, backgroundColor: startColor }]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
