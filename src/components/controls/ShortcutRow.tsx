import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { IconCircle } from '../content/IconCircle';
import { createStyles } from '../theme/createStyles';
import type { LabelledAction } from './Button';
import { Touchable } from './Touchable';

/** Above this scale, a word such as "Documents" is wider than a quarter of the screen. */
const MAX_LABEL_SCALE = 1.1;

export function ShortcutRow({ shortcuts }: { shortcuts: Required<LabelledAction>[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {shortcuts.map(({ label, icon, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.shortcut}>
          <View style={styles.ring}>
            <IconCircle icon={icon} size="large" />
          </View>
          <AppText variant="label" align="center" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    paddingTop: spacing.xs,
  },
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
  ring: { borderRadius: radius.round, borderWidth: 1, borderColor: `${colors.brand}26` },
}));
