import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

interface ScrollRowProps {
  /** The parent's horizontal padding, which the row scrolls across: gutter on a screen, lg in a card. */
  parentPadding?: 'gutter' | 'lg';
  children: ReactNode;
}

export function ScrollRow({ parentPadding = 'gutter', children }: ScrollRowProps) {
  const padding = spacing[parentPadding];
  return (
    <View style={{ marginHorizontal: -padding }}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: padding }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.sm } });
