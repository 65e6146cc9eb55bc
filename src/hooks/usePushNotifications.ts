import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getNotificationCategory } from '../../domain/notifications/notificationCategory';
import type { PushMessage } from '../platform/push';
import { describeNotification } from '../services/notifications/describeNotification';
import { subscribeToPushFeed } from '../services/notifications/subscribeToPushFeed';
import { useAccount } from './useAccount';
import { useFormatters } from './useFormatters';
import { usePreferences } from './usePreferences';
import { usePlatform } from './useServices';

/** Shows each push message of an enabled category as a system notification. Mount it once. */
export function usePushNotifications(): void {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const account = useAccount();
  const { push, notifier, permissions, isForeground, reportError } = usePlatform();
  const { mutedCategories } = usePreferences().preferences;
  const hasRequestedPermissionRef = useRef(false);

  useEffect(() => {
    /** Prompts at most once per launch, and never from the background. */
    function checkPermission(): Promise<boolean> {
      if (hasRequestedPermissionRef.current || !isForeground.getValue()) {
        return permissions.hasPermission('notifications');
      }
      hasRequestedPermissionRef.current = true;
      return permissions.requestPermission('notifications');
    }

    async function showMessage(message: PushMessage): Promise<void> {
      const { id, type, subjectCollection, subjectId } = message;
      const isMuted = mutedCategories.includes(getNotificationCategory(type));
      if (
        !isMuted &&
        subjectId !== account.messenger.visibleThreadId &&
        (await checkPermission())
      ) {
        const text = describeNotification(t, formatters, message);
        await notifier.showNotification({
          id,
          ...text,
          data: { id, type, subjectCollection, subjectId },
        });
      }
    }

    return push.onMessage(message => showMessage(message).catch(reportError));
  }, [
    account,
    formatters,
    isForeground,
    mutedCategories,
    notifier,
    permissions,
    push,
    reportError,
    t,
  ]);

  useEffect(() => {
    if (account.isGuest) {
      return undefined;
    }
    return push.register({
      accountId: account.id,
      subscribeToFeed: listener => subscribeToPushFeed(account, listener),
    });
  }, [account, push]);
}
