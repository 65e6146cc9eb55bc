import { useAccount } from './useAccount';
import { useCurrentTime } from './useCurrentTime';

/** Returns the server's time, whatever the phone's clock says, and renders again every intervalMs. */
export function useServerTime(intervalMs = 1000): number {
  useCurrentTime(intervalMs);
  return useAccount().sync.estimateServerTime();
}
