import { useEffect, useState } from 'react';
import { MS_PER_MINUTE } from '../../domain/time/kigaliTime';
import { usePlatform } from './useServices';

/** Returns the device's time, and renders again every intervalMs. */
export function useCurrentTime(intervalMs = MS_PER_MINUTE): number {
  const { getCurrentTime } = usePlatform();
  const [currentTime, setCurrentTime] = useState(getCurrentTime);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [getCurrentTime, intervalMs]);

  return currentTime;
}
