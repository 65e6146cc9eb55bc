import { useMemo, useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../theme/ThemeProvider';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  children: ReactNode;
}

function SpringPressable({ style, onPress, role = 'button', ...pressableProps }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const pressedStyle = useMemo(
    () => ({
      opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.75] }),
      transform: [
        {
          scale: progress.interpolate({
            inputRange: [0, 1],
            outputRange: [1, isMotionReduced ? 1 : 0.97],
          }),
        },
      ],
    }),
    [progress, isMotionReduced],
  );

  function animateProgress(toValue: number) {
    Animated.spring(progress, { toValue, speed: 40, bounciness: 6, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      style={[style, pressedStyle]}
      onPress={() => onPress?.()}
      onPressIn={() => animateProgress(1)}
      onPressOut={() => animateProgress(0)}
    />
  );
}

/** A surface that springs when pressed. Without onPress it is a plain View. */
export function Touchable(props: TouchableProps) {
  return props.onPress ? (
    <SpringPressable {...props} />
  ) : (
    <View style={props.style}>{props.children}</View>
  );
}
