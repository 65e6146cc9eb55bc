import { StyleSheet } from 'react-native';
import { radius, spacing, type Tone } from '../../constants/theme';
import { Touchable } from '../controls/Touchable';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';

interface StatTileProps {
  label: string;
  value: string;
  tone?: Tone;
  onPress?(): void;
}

/** A tinted figure above its label. Tiles in a row share its width, and grow with their labels. */
export function StatTile({ label, value, tone = 'neutral', onPress }: StatTileProps) {
  const { tones } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor: tones[tone].fill }]}
    >
      <AppText variant="heading" color={tone}>
        {value}
      </AppText>
      <AppText variant="badge" color={tone} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 70,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
  },
});
