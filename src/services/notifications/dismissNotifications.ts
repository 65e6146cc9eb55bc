import { NOTIFICATION_BATCH_SIZE } from '../../../domain/notifications/markNotificationsRead';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { Account } from '../account/Account';

/** Marks notifications read, and removes them from the system's notification list. */
export async function dismissNotifications(
  { outbox, device }: Account,
  notificationIds: string[],
): Promise<void> {
  for (const ids of splitIntoBatches(notificationIds, NOTIFICATION_BATCH_SIZE)) {
    await outbox.submitCommand('markNotificationsRead', { ids });
    await device.notifier.cancelNotifications(ids);
  }
}
