import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { withTimeout } from '../../utils/withTimeout';
import { useTheme } from '../theme/ThemeContext';

/** Ends the spinner on a network that never answers. */
const MAX_REFRESH_DURATION_MS = 10_000;

/** Returns a pull-to-refresh control that spins until the result of onRefresh settles. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    // A failure shows in the screen's own error state.
    await Promise.allSettled([
      withTimeout(Promise.resolve(onRefresh?.()), MAX_REFRESH_DURATION_MS),
    ]);
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        colors={[colors.brand]}
        tintColor={colors.mutedText}
        onRefresh={handleRefresh}
      />
    )
  );
}
