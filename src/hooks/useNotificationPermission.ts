import { useCallback, useEffect, useState } from 'react';
import { useObservable } from './useObservable';
import { usePlatform } from './useServices';

/** Reads the permission again whenever the app returns, since the user may come from the system settings. */
export function useNotificationPermission() {
  const { permissions, reportError, isForeground: foregroundState } = usePlatform();
  const isForeground = useObservable(foregroundState);
  const [hasPermission, setHasPermission] = useState(true);

  useEffect(() => {
    permissions.hasPermission('notifications').then(setHasPermission, reportError);
  }, [isForeground, permissions, reportError]);

  const requestPermission = useCallback(() => {
    permissions.requestPermission('notifications').then(setHasPermission, reportError);
  }, [permissions, reportError]);

  return { hasPermission, requestPermission };
}
