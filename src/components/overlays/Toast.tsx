import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon, type IconName } from '../content/Icon';
import { createStyles } from '../theme/createStyles';

export interface ToastContent {
  message: string;
  icon: IconName;
}

export const CurrentToastContext = createContext<ToastContent | null>(null);

/** The current toast, over the header, where it hides neither content nor the pinned button. */
export function Toast(viewProps: Pick<ViewProps, 'aria-hidden'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useContext(CurrentToastContext);

  return (
    toast && (
      <View {...viewProps} style={[styles.container, { top: insets.top + spacing.sm }]}>
        <View style={styles.toast}>
          <Icon name={toast.icon} color="inverse" />
          <AppText variant="bodyStrong" color="inverse">
            {toast.message}
          </AppText>
        </View>
      </View>
    )
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
}));
