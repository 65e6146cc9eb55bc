import { View } from 'react-native';
import { radius, sizes, spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { createStyles } from '../theme/createStyles';
import type { LabelledAction } from './Button';
import { Touchable } from './Touchable';

interface ChipProps extends LabelledAction {
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, icon, isSelected, role = 'checkbox', onPress }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'inverse' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="bodyStrong" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
}));
