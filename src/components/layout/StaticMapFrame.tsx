import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';

/** Frames a map inside scrolling content. It takes no touches, so a drag on it scrolls the screen. */
export function StaticMapFrame({ height, children }: { height: number; children: ReactNode }) {
  return <View style={[styles.frame, { height }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.pill, overflow: 'hidden', pointerEvents: 'none' },
});
