import { useObservable } from './useObservable';
import { usePlatform } from './useServices';

export function useIsOnline(): boolean {
  return useObservable(usePlatform().isOnline);
}
