import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, type Tone } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon, type IconName } from '../content/Icon';
import type { LabelledAction } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Row';
import { useTheme } from '../theme/ThemeContext';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  action?: LabelledAction;
  /** Buttons under the message. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, action, children }: BannerProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].fill }]}>
      <Row gap="sm">
        <Icon name={icon} color={tone} />
        <View
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.text}
        >
          {Boolean(title) && (
            <AppText variant="subheading" color={tone}>
              {title}
            </AppText>
          )}
          <AppText color={tone}>{message}</AppText>
        </View>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText color={tone} align="right" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: radius.control },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    maxWidth: '35%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  actionLabel: { fontWeight: '700' },
  buttons: { gap: spacing.sm, paddingBottom: 14 },
});
