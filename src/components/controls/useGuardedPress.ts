import { useEffect, useRef, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores presses during the double-tap interval, and until a promise that onPress returns settles. */
export function useGuardedPress(onPress: () => unknown) {
  const [phase, setPhase] = useState<'idle' | 'locked' | 'pending'>('idle');
  const isLockedRef = useRef(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  async function handlePress() {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setPhase('locked');

    let isSettled = false;
    const interval = new Promise<void>(resolve => {
      timerRef.current = setTimeout(() => {
        setPhase(isSettled ? 'idle' : 'pending');
        resolve();
      }, DOUBLE_TAP_INTERVAL_MS);
    });
    try {
      await onPress();
    } finally {
      isSettled = true;
      await interval;
      isLockedRef.current = false;
      setPhase('idle');
    }
  }

  // isPending starts after the interval, so a fast action shows no spinner.
  return { handlePress, isBusy: phase !== 'idle', isPending: phase === 'pending' };
}
