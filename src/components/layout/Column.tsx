import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spacing, type Spacing } from '../../constants/theme';

interface ColumnProps {
  gap?: Spacing;
  align?: 'center' | 'flex-start' | 'flex-end';
  /** The share of the parent's free space to take. */
  flex?: number;
  children?: ReactNode;
}

export function Column({ gap, align, flex, children }: ColumnProps) {
  return <View style={{ gap: gap && spacing[gap], alignItems: align, flex }}>{children}</View>;
}
