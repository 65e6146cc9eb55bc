import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAccount } from '../hooks/useAccount';
import { useIdentity } from '../hooks/useIdentity';
import { usePreferences } from '../hooks/usePreferences';
import { usePlatform } from '../hooks/useServices';
import { dismissNotifications } from '../services/notifications/dismissNotifications';
import {
  findNotificationTarget,
  type NotificationSubject,
  type NotificationTarget,
} from './findNotificationTarget';

/** Returns the function that marks a notification read and opens its subject, in a suitable role. */
export function useOpenNotification(): (subject: NotificationSubject) => Promise<void> {
  const navigation = useNavigation();
  const account = useAccount();
  const { profile, role } = useIdentity();
  const { updatePreferences } = usePreferences();
  const [target, setTarget] = useState<NotificationTarget | null>(null);

  // A role's tabs exist only after it has rendered, so a switch and its navigation take two passes.
  useEffect(() => {
    if (!target) {
      return undefined;
    }
    const activeRole = target.roles.find(candidate => profile?.roles.includes(candidate));
    if (activeRole && !target.roles.includes(role)) {
      updatePreferences({ activeRole });
      return undefined;
    }
    const timer = setTimeout(() => {
      setTarget(null);
      target.openScreen(navigation);
    }, 0);
    return () => clearTimeout(timer);
  }, [navigation, profile, role, target, updatePreferences]);

  return useCallback(
    async subject => {
      const notification = subject.id
        ? await account.database.findRecord('notifications', subject.id)
        : null;
      setTarget(await findNotificationTarget(account, subject));
      if (notification?.readAt === null) {
        await dismissNotifications(account, [notification.id]);
      }
    },
    [account],
  );
}

/** Opens the subject of each pressed notification, including the one that launched the app. */
export function useNotificationRouting(): void {
  const { notifier, reportError } = usePlatform();
  const openNotification = useOpenNotification();

  useEffect(
    () => notifier.subscribeToPresses(data => openNotification(data).catch(reportError)),
    [notifier, openNotification, reportError],
  );
}
