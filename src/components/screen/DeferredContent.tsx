import { useDeferredValue, type ReactNode } from 'react';
import { Skeleton } from '../feedback/Skeleton';

/** For a long screen whose data is already loaded: its frame shows first, and children render in the background. */
export function DeferredContent({ children }: { children: ReactNode }) {
  const isVisible = useDeferredValue(true, false);
  return isVisible ? children : <Skeleton />;
}
