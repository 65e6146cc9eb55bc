import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '../hooks/useAccount';
import { dismissNotifications } from '../services/notifications/dismissNotifications';
import { loadInbox } from '../services/notifications/loadInbox';

/** When the user leaves the screen, marks the notifications about the records that it showed as read. */
export function useNotificationDismissal(shownRecords: { id: string }[]): void {
  const navigation = useNavigation();
  const account = useAccount();

  useEffect(() => {
    async function dismissShownSubjects() {
      const notificationIds = (await loadInbox(account.database))
        .filter(notification => notification.readAt === null)
        .filter(({ subjectId }) => shownRecords.some(record => record.id === subjectId))
        .map(notification => notification.id);
      if (notificationIds.length > 0) {
        await dismissNotifications(account, notificationIds);
      }
    }

    return navigation.addListener('beforeRemove', () =>
      dismissShownSubjects().catch(account.device.reportError),
    );
  }, [account, navigation, shownRecords]);
}
