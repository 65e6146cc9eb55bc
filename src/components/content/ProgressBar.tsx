import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  isWarning?: boolean;
}

export function ProgressBar({ fraction, accessibilityLabel, isWarning }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, isWarning && styles.warningFill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: 6, backgroundColor: colors.positive },
  warningFill: { backgroundColor: tones.warning.text },
}));
