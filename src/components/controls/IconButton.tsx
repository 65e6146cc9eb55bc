import { StyleSheet } from 'react-native';
import { radius, sizes, type Tone } from '../../constants/theme';
import { CountBadge } from '../content/CountBadge';
import { Icon, type IconName } from '../content/Icon';
import { useTheme } from '../theme/ThemeContext';
import { Touchable } from './Touchable';
import { useGuardedPress } from './useGuardedPress';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  /** onBrand is the translucent button of a header. */
  tone?: Tone | 'onBrand';
  badgeCount?: number;
  onPress(): unknown;
}

export function IconButton({
  icon,
  accessibilityLabel,
  tone = 'onBrand',
  badgeCount = 0,
  onPress,
}: IconButtonProps) {
  const { colors, tones } = useTheme();
  const { handlePress, isBusy } = useGuardedPress(onPress);
  const backgroundColor = tone === 'onBrand' ? colors.onBrandFill : tones[tone].fill;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} size={23} color={tone} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
