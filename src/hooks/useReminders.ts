import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { ReminderScheduler } from '../services/reminders/ReminderScheduler';
import { useAccount } from './useAccount';

/** Keeps the account's reminders scheduled, in the current language. Mount it once. */
export function useReminders(): void {
  const account = useAccount();
  const { t } = useTranslation();

  useEffect(() => {
    const scheduler = new ReminderScheduler(account, t);
    const stopScheduler = scheduler.start();
    // The date and the notification permission can change while the app is in the background.
    const subscription = AppState.addEventListener('change', scheduler.requestRefresh);
    return () => {
      subscription.remove();
      stopScheduler();
    };
  }, [account, t]);
}
