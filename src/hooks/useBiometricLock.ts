import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from './useObservable';
import { usePlatform, useSession } from './useServices';

export function useBiometricLock() {
  const { t } = useTranslation();
  const { lock } = useSession();
  const { biometrics, reportError } = usePlatform();
  const state = useObservable(lock.state);
  const [hasSensor, setHasSensor] = useState(false);
  const labels = useMemo(
    () => ({ title: t('account.unlockPrompt'), cancelLabel: t('common.notNow') }),
    [t],
  );

  useEffect(() => {
    biometrics.isAvailable().then(setHasSensor, reportError);
  }, [biometrics, reportError]);

  return {
    ...state,
    hasSensor,
    setEnabled: (isEnabled: boolean) => lock.setEnabled(isEnabled, labels),
    requestUnlock: useCallback(() => lock.requestUnlock(labels), [lock, labels]),
  };
}
