import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { radius, type Tone } from '../../constants/theme';
import type { IconName } from '../content/Icon';
import { ListRow } from '../layout/ListRow';
import { createStyles } from '../theme/createStyles';
import { useReducedMotion } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 26;
const TRACK_PADDING = 3;
const SLIDE_DURATION_MS = 150;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const thumbOffset = isOn ? TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [duration, thumbOffset, translateX]);

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

/** The whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.round,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { backgroundColor: colors.positive },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.onBrand,
  },
}));
