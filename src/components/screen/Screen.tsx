import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients, spacing } from '../../constants/theme';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { ErrorBanner } from '../feedback/ErrorBanner';
import { useRefreshControl } from '../layout/useRefreshControl';
import { createStyles } from '../theme/createStyles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useIsTabScreen } from './useIsTabScreen';

export interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** A header that scrolls with the content, for a screen without a title. */
  hero?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Shown above the footer. */
  errorMessage?: string | null;
  /** Set to false when a child, such as a VirtualList, scrolls. */
  isScrollable?: boolean;
  /** Set to false for edge-to-edge content, such as a map. */
  hasPadding?: boolean;
  onRefresh?(): unknown;
  children: ReactNode;
}

/** The frame of every screen. It owns the insets, status bar, keyboard avoidance and scrolling. */
export function Screen({
  title,
  subtitle,
  actions,
  hero,
  footer,
  errorMessage,
  isScrollable = true,
  hasPadding = true,
  onRefresh,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  const refreshControl = useRefreshControl(onRefresh);
  const hasFooter = Boolean(footer || errorMessage);

  return (
    // The keyboard covers the bottom inset, so the negative offset removes that gap above it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <StatusBar barStyle="light-content" />
      {title === undefined ? (
        <View style={[styles.statusBar, { height: insets.top }]} />
      ) : (
        <ScreenHeader title={title} subtitle={subtitle} actions={actions} />
      )}
      {!hero && <ConnectionBanner />}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
          refreshControl={refreshControl}
        >
          {hero}
          <View
            style={[styles.scrollContent, hasPadding && [styles.padding, styles.bottomPadding]]}
          >
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, hasPadding && styles.padding]}>{children}</View>
      )}
      {Boolean(hero) && <ConnectionBanner />}
      {hasFooter && (
        <View style={styles.footer}>
          <ErrorBanner message={errorMessage} />
          {footer}
        </View>
      )}
      <View style={[(hasFooter || !hasPadding) && styles.surface, { height: bottomInset }]} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: gradients.brand[0] },
  scrollContent: { flexGrow: 1 },
  fixedContent: { flex: 1 },
  padding: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  bottomPadding: { paddingBottom: spacing.xl },
  surface: { backgroundColor: colors.surface },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
