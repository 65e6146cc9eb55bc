import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandError } from '../../domain/commands/CommandError';
import { translateError } from '../i18n/translateError';
import { getErrorCode, isNetworkError } from '../utils/errorCodes';
import { usePlatform } from './useServices';

/** Runs a user's action, and turns a failure into a translated errorMessage. */
export function useAction() {
  const { t } = useTranslation();
  const { reportError } = usePlatform();
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  const runAction = useCallback(
    async (action: () => Promise<unknown>): Promise<void> => {
      setFailure(null);
      try {
        await action();
      } catch (error) {
        const isExpected =
          error instanceof CommandError ||
          isNetworkError(error) ||
          getErrorCode(error)?.startsWith('auth/');
        if (!isExpected) {
          reportError(error);
        }
        setFailure({ error });
      }
    },
    [reportError],
  );
  const clearError = useCallback(() => setFailure(null), []);

  return {
    runAction,
    error: failure?.error,
    clearError,
    errorMessage: failure && translateError(t, failure.error),
  };
}

export type RunAction = ReturnType<typeof useAction>['runAction'];
