import { View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** Sits on the top right corner of its parent. Renders nothing for a count of 0. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="badge" color="onBright" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.countBadge,
  },
}));
