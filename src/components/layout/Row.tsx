import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { spacing, type Spacing } from '../../constants/theme';

interface RowProps {
  gap?: Spacing;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch' | 'baseline';
  justify?: 'space-between' | 'center' | 'flex-end';
  canWrap?: boolean;
  children: ReactNode;
}

export function Row({ gap = 'md', align = 'center', justify, canWrap, children }: RowProps) {
  const style: ViewStyle = {
    flexDirection: 'row',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: canWrap ? 'wrap' : 'nowrap',
  };
  return <View style={style}>{children}</View>;
}
