import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography } from '../../constants/theme';
import { useContentColor, type ContentColor } from '../theme/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ContentColor;
  align?: 'left' | 'center' | 'right';
}

export const AppText = memo(function AppTextContent({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const textStyle = { color: useContentColor(color), textAlign: align };
  return <Text {...textProps} style={[styles.text, typography[variant], textStyle, style]} />;
});

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
});
