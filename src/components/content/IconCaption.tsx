import { StyleSheet, View } from 'react-native';
import type { ContentColor } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  color?: ContentColor;
}

/** A line of small text after an icon, for a note that does not need a Banner. */
export function IconCaption({ icon, text, color = 'muted' }: IconCaptionProps) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <AppText variant={color === 'muted' ? 'caption' : 'label'} color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1 },
});
