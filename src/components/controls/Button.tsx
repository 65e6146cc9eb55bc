import { ActivityIndicator } from 'react-native';
import { radius, sizes, spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Gradient } from '../content/Gradient';
import { Icon, type IconName } from '../content/Icon';
import { createStyles } from '../theme/createStyles';
import { useContentColor } from '../theme/ThemeContext';
import { Touchable } from './Touchable';
import { useGuardedPress } from './useGuardedPress';

export interface LabelledAction {
  label: string;
  icon?: IconName;
  /** When it returns a promise, the button ignores presses until that settles. */
  onPress(): unknown;
}

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'text',
  danger: 'danger',
  link: 'brand',
} as const;

interface ButtonProps extends LabelledAction {
  variant?: keyof typeof LABEL_COLORS;
  isDisabled?: boolean;
  /** For an action that was started elsewhere, such as by the keyboard's submit key. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isDisabled,
  isLoading,
}: ButtonProps) {
  const styles = useStyles();
  const { handlePress, isBusy, isPending } = useGuardedPress(onPress);
  const color = isDisabled ? 'neutral' : LABEL_COLORS[variant];
  const spinnerColor = useContentColor(color);
  const isLink = variant === 'link';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy || isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[styles.button, isDisabled && !isLink ? styles.disabled : styles[variant]]}
    >
      {variant === 'primary' && !isDisabled && <Gradient borderRadius={radius.control} />}
      {isPending || isLoading ? (
        <ActivityIndicator color={spinnerColor} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText variant={isLink ? 'bodyStrong' : 'subheading'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  primary: { boxShadow: shadows.button },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  danger: { backgroundColor: tones.danger.fill },
  link: {
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
  },
  disabled: { backgroundColor: tones.neutral.fill },
}));
