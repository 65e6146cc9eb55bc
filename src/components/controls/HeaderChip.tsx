import { View } from 'react-native';
import { radius, sizes, spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { createStyles } from '../theme/createStyles';
import type { LabelledAction } from './Button';
import { Touchable } from './Touchable';

interface HeaderChipProps extends LabelledAction {
  /** Set to false for a chip that opens a screen. */
  hasOptions?: boolean;
}

/** A small button on a brand background. */
export function HeaderChip({ label, icon, hasOptions = true, onPress }: HeaderChipProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.touchTarget}>
      <View style={styles.chip}>
        {icon && <Icon name={icon} size={15} color="onBrand" />}
        <AppText variant="label" color="onBrand">
          {label}
        </AppText>
        <Icon name={hasOptions ? 'chevron-down' : 'chevron-forward'} size={14} color="onBrand" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.onBrandShade,
  },
}));
