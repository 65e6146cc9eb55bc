import { LIMITS } from '../../../domain/limits';
import { splitIntoBatches } from '../../utils/splitIntoBatches';
import { Account } from '../account/Account';

/** Marks notifications read, and removes them from the system's notification list. */
export async function dismissNotifications(
  { outbox, device }: Account,
  notificationIds: string[],
): Promise<void> {
  for (const ids of splitIntoBatches(notificationIds, LIMITS.notificationBatchSize)) {
    await outbox.submitCommand('markNotificationsRead', { ids });
    await device.notifier.cancelNotifications(ids);
  }
}
