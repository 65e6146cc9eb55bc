import { View } from 'react-native';
import { radius, spacing, type Tone } from '../../constants/theme';
import { AppText } from '../content/AppText';
import type { IconName } from '../content/Icon';
import { IconCircle } from '../content/IconCircle';
import { Button, type LabelledAction } from '../controls/Button';
import { Column } from '../layout/Column';
import { createStyles } from '../theme/createStyles';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The brand gradient invites an action; a tone suits errors and missing results. */
  tone?: Tone | 'gradient';
  action?: LabelledAction;
}

export function EmptyState({ icon, title, message, tone = 'gradient', action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={tone === 'gradient' && styles.ring}>
        <IconCircle icon={icon} tone={tone} size="hero" />
      </View>
      <Column gap="sm">
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  action: { minWidth: 160 },
  ring: { padding: spacing.xl, borderRadius: radius.round, backgroundColor: tones.brand.fill },
}));
