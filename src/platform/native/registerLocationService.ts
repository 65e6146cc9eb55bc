import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Mutex } from '../../utils/Mutex';
import type { PositionWatchOptions } from '../location';

async function startForegroundService(notice: PositionWatchOptions['notice']): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'location',
    name: notice.title,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    ...notice,
    id: 'location-service',
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
}

/** Registers Android's foreground service. notifee requires this before any component mounts. */
export function registerLocationService() {
  // Serialised, so that a stop cannot overtake the start that precedes it.
  const mutex = new Mutex();
  // The task runs until stopForegroundService, and JavaScript timers run while it does.
  notifee.registerForegroundService(() => new Promise(() => {}));

  return {
    startService: (notice: PositionWatchOptions['notice']) =>
      mutex.runExclusive(() => startForegroundService(notice)),
    stopService: () => mutex.runExclusive(() => notifee.stopForegroundService()),
  };
}
