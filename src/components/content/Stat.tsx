import { StyleSheet, View } from 'react-native';
import type { ContentColor } from '../theme/ThemeContext';
import { AppText } from './AppText';

interface StatProps {
  label: string;
  value: string;
  size?: 'subheading' | 'title' | 'display';
  color?: ContentColor;
  align?: 'left' | 'right';
}

/** A caption above a figure. */
export function Stat({ label, value, size = 'subheading', color, align }: StatProps) {
  return (
    <View accessible style={styles.stat}>
      <AppText variant="caption" color="muted" align={align}>
        {label}
      </AppText>
      <AppText variant={size} color={color} align={align}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexShrink: 1 } });
