import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon, type IconName } from '../content/Icon';
import { IconCircle } from '../content/IconCircle';
import { Touchable } from '../controls/Touchable';
import { Column } from './Column';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Shown in a circle of the given tone. Use leading for anything else. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** A figure at the end of the row. Use trailing for anything else. */
  value?: string;
  trailing?: ReactNode;
  onPress?(): void;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  children,
}: ListRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <Column flex={1}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
        {children && <View style={styles.details}>{children}</View>}
      </Column>
      {value !== undefined && <AppText variant="subheading">{value}</AppText>}
      {trailing}
      {onPress && !trailing && <Icon name="chevron-forward" color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  details: { marginTop: spacing.xs },
});
