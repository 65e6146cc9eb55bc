import { View } from 'react-native';
import { AppLogo } from '../../components/content/AppLogo';
import { Gradient } from '../../components/content/Gradient';
import { ErrorState } from '../../components/feedback/ErrorState';
import { createStyles } from '../../components/theme/createStyles';
import { spacing } from '../../constants/theme';

interface LaunchViewProps {
  error?: unknown;
  onRetry?(): unknown;
}

/** Shown outside any navigator, while local data opens or when it cannot. */
export function LaunchView({ error, onRetry }: LaunchViewProps) {
  const styles = useStyles();
  if (error && onRetry) {
    return (
      <View style={styles.container}>
        <ErrorState error={error} onRetry={onRetry} />
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <Gradient />
      <AppLogo />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.background,
  },
}));
