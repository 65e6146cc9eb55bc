import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { getKigaliDate } from '../../domain/time/kigaliTime';
import { reconcileNotifications } from '../services/reminders/reconcileNotifications';
import { ReminderScheduler } from '../services/reminders/ReminderScheduler';
import { useAccount } from './useAccount';
import { usePreferences } from './usePreferences';

/** Keeps the account's reminders scheduled, in the current language. Mount it once. */
export function useReminders(): void {
  const account = useAccount();
  const { t } = useTranslation();
  const isMuted = usePreferences().preferences.mutedCategories.includes('reminders');

  useEffect(() => {
    if (isMuted) {
      const { notifier, getCurrentTime, reportError } = account.device;
      reconcileNotifications(
        notifier,
        account.queryCache,
        [],
        getKigaliDate(getCurrentTime()),
      ).catch(reportError);
      return undefined;
    }
    const scheduler = new ReminderScheduler(account, t);
    const stopScheduler = scheduler.start();
    // The date and the notification permission can change while the app is in the background.
    const subscription = AppState.addEventListener('change', scheduler.requestRefresh);
    return () => {
      subscription.remove();
      stopScheduler();
    };
  }, [account, isMuted, t]);
}
