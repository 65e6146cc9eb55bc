import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../constants/theme';
import { AppText } from '../content/AppText';
import { Icon, type IconName } from '../content/Icon';
import { createStyles } from '../theme/createStyles';

const TOAST_DURATION_MS = 2500;

const ToastContext = createContext<(message: string, icon?: IconName) => void>(() => undefined);

/** Returns the function that shows a short message. The default icon marks a success. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; icon: IconName } | null>(null);

  const showToast = useCallback((message: string, icon: IconName = 'checkmark-circle') => {
    setToast({ message, icon });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    const timer = toast ? setTimeout(() => setToast(null), TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {/* Over the header, where it hides neither content nor the pinned button. */}
      {toast && (
        <View style={[styles.container, { top: insets.top + spacing.sm }]}>
          <View style={styles.toast}>
            <Icon name={toast.icon} color="inverse" />
            <AppText variant="bodyStrong" color="inverse">
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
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
