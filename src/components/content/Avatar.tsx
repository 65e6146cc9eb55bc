import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, type Tone } from '../../constants/theme';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export const Avatar = memo(function AvatarContent({
  name,
  tone = 'info',
  isLarge,
}: {
  name: string;
  tone?: Tone;
  isLarge?: boolean;
}) {
  const { tones } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, isLarge && styles.largeCircle, { backgroundColor: tones[tone].fill }]}
    >
      <AppText variant={isLarge ? 'display' : 'subheading'} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  circle: {
    width: 44,
    height: 44,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeCircle: { width: 88, height: 88 },
});
