import { radius, spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon } from '../content/Icon';
import { createStyles } from '../theme/createStyles';
import type { LabelledAction } from './Button';
import { Touchable } from './Touchable';
import { useGuardedPress } from './useGuardedPress';

/** A large dashed button that adds a photo or a file. */
export function AttachmentTile({ icon, label, onPress }: Required<LabelledAction>) {
  const styles = useStyles();
  const { handlePress, isBusy } = useGuardedPress(onPress);
  return (
    <Touchable aria-label={label} aria-busy={isBusy} onPress={handlePress} style={styles.tile}>
      <Icon name={icon} size={28} color="brand" />
      <AppText variant="bodyStrong" color="brand" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.brand.text,
    backgroundColor: colors.surface,
  },
}));
