import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../components/overlays/ConfirmProvider';

/**
 * Asks before the screen is left with unsaved input, by any gesture or button. Returns the function
 * to call once the input is saved, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canExit =
      isExitAllowedRef.current ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
      }));
    if (canExit) {
      navigation.dispatch(data.action);
    }
  });

  return function allowExit() {
    isExitAllowedRef.current = true;
  };
}
