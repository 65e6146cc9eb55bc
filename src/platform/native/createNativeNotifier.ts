import notifee, {
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification, LocalNotifier } from '../notifications';

type NotificationData = LocalNotification['data'];

async function buildNotification(notification: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'default',
    name: 'Dukanike',
    importance: AndroidImportance.HIGH,
  });
  return {
    ...notification,
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
  };
}

/** Call this in the entry point: notifee requires its background handler before any component mounts. */
export function createNativeNotifier(): LocalNotifier {
  let pressListener: ((data: NotificationData) => void) | null = null;
  let undeliveredPress: NotificationData | null = null;

  function deliverPress(notification: Notification | undefined): void {
    const data = (notification?.data ?? null) as NotificationData | null;
    if (data && pressListener) {
      pressListener(data);
    } else if (data) {
      undeliveredPress = data;
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async showNotification(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    async scheduleNotification(notification, timestamp) {
      // Without the alarmManager option the trigger is inexact, and needs no alarm permission.
      await notifee.createTriggerNotification(await buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp,
      });
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    async cancelNotifications(ids) {
      await Promise.all(ids.map(id => notifee.cancelNotification(id)));
    },
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses(listener) {
      pressListener = listener;
      if (undeliveredPress) {
        listener(undeliveredPress);
        undeliveredPress = null;
      } else if (Platform.OS === 'android') {
        notifee.getInitialNotification().then(initial => deliverPress(initial?.notification));
      }
      return () => {
        pressListener = null;
      };
    },
  };
}
