import { useEffect, useState } from 'react';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useObservable } from '../../../hooks/useObservable';
import { usePlatform } from '../../../hooks/useServices';
import { ObdScanner } from '../../../services/obd/ObdScanner';

/** The scanner stops and disconnects whenever the screen loses focus. */
export function useObdScanner() {
  const platform = usePlatform();
  const [scanner] = useState(() => new ObdScanner(platform));
  const isFocused = useIsScreenFocused();

  useEffect(() => (isFocused ? () => scanner.stopScan() : undefined), [scanner, isFocused]);

  return { scanner, state: useObservable(scanner.state) };
}
