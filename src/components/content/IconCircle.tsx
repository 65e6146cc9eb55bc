import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, type Tone } from '../../constants/theme';
import { useTheme } from '../theme/ThemeContext';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

const DIAMETERS = { small: 36, medium: 44, large: 58, hero: 96 };

interface IconCircleProps {
  icon: IconName;
  tone?: Tone | 'gradient';
  size?: keyof typeof DIAMETERS;
}

export const IconCircle = memo(function IconCircleContent({
  icon,
  tone = 'brand',
  size = 'medium',
}: IconCircleProps) {
  const { tones } = useTheme();
  const diameter = DIAMETERS[size];
  const backgroundColor = tone === 'gradient' ? undefined : tones[tone].fill;

  return (
    <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
      {tone === 'gradient' && <Gradient name="icon" borderRadius={radius.round} />}
      <Icon
        name={icon}
        size={Math.round(diameter * 0.48)}
        color={tone === 'gradient' ? 'onBrand' : tone}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
