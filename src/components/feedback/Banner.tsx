import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, type Tone } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon, type IconName } from '../content/Icon';
import type { LabelledAction } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Row';
import { useTheme } from '../theme/ThemeContext';

/** With less room than this beside the action, the action moves under the text. */
const MIN_TEXT_WIDTH = 164;
const PADDING = 14;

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
      <Row gap="sm" align="flex-start">
        <View style={styles.icon}>
          <Icon name={icon} color={tone} />
        </View>
        <View style={styles.content}>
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
              <AppText color={tone} style={styles.actionLabel}>
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </Row>
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: PADDING, borderRadius: radius.control },
  icon: { paddingTop: PADDING },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingTop: spacing.gutter,
  },
  // The negative margins overlap the two paddings when the action wraps under the text.
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TEXT_WIDTH,
    marginTop: -spacing.gutter,
    paddingVertical: PADDING,
  },
  action: {
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.gutter,
  },
  actionLabel: { fontWeight: '700' },
  buttons: { gap: spacing.sm, paddingBottom: PADDING },
});
