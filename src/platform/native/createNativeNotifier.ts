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
  // Notifee's default is no sound.
  const channelId = await notifee.createChannel({
    id: 'default',
    name: 'Dukanike',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    ...notification,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      sound: 'default',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Call this in the entry point: notifee requires its background handler before any component mounts. */
export function createNativeNotifier(): LocalNotifier {
  let pressListener: ((data: NotificationData) => void) | null = null;
  let undeliveredPress: NotificationData | null = null;
  // iOS delivers the launching press as an event. Android needs an activity to read it from.
  let shouldReadLaunchPress = Platform.OS === 'android';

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
      } else if (shouldReadLaunchPress) {
        notifee.getInitialNotification().then(initial => deliverPress(initial?.notification));
      }
      shouldReadLaunchPress = false;
      return () => {
        pressListener = null;
      };
    },
  };
}
