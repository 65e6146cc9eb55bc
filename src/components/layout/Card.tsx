import type { ReactNode } from 'react';
import { radius, spacing } from '../../constants/theme';
import { Touchable } from '../controls/Touchable';
import { createStyles } from '../theme/createStyles';

interface CardProps {
  isHighlighted?: boolean;
  /** A pressable card must not contain another control. */
  onPress?(): void;
  children: ReactNode;
}

export function Card({ isHighlighted, onPress, children }: CardProps) {
  const styles = useCardStyles();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.surface, styles.content, isHighlighted && styles.highlighted]}
    >
      {children}
    </Touchable>
  );
}

export const useCardStyles = createStyles(({ colors, shadows }) => ({
  surface: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  content: { padding: spacing.lg, gap: spacing.md },
  highlighted: { borderWidth: 2, borderColor: colors.brand },
}));
