import { useAccount } from './useAccount';

/** Returns the pull-to-refresh handler of a screen of synced records. A guest has nothing to refresh. */
export function useSyncRefresh(): (() => Promise<void>) | undefined {
  const { isGuest, sync } = useAccount();
  return isGuest ? undefined : () => sync.refreshRecords();
}
