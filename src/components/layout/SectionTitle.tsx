import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Gradient } from '../content/Gradient';
import { Button, type LabelledAction } from '../controls/Button';

interface SectionTitleProps {
  title: string;
  /** Shown at the end of the row, for example the unit of the figures below. */
  caption?: string;
  action?: LabelledAction;
}

export const SectionTitle = memo(function SectionTitleContent({
  title,
  caption,
  action,
}: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <View style={styles.marker}>
        <Gradient name="icon" borderRadius={2} />
      </View>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      )}
      {action && <Button variant="link" {...action} />}
    </View>
  );
});

const styles = StyleSheet.create({
  // The row is as tall as a touch target, and the negative margins restore the visual spacing.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  marker: { width: 4, height: 20 },
  title: { flex: 1 },
});
