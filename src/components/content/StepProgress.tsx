import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { createStyles } from '../theme/createStyles';

interface StepProgressProps {
  completedCount: number;
  stepCount: number;
}

/** Decorative: show the step in text beside it. */
export function StepProgress({ completedCount, stepCount }: StepProgressProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < completedCount && styles.completedStep]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.border },
  completedStep: { backgroundColor: colors.brand },
}));
