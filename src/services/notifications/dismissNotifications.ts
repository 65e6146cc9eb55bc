import { Account } from '../account/Account';

/** Marks notifications read, and removes them from the system's notification list. */
export async function dismissNotifications(
  { outbox, device }: Account,
  ids: string[],
): Promise<void> {
  await outbox.submitCommand('markNotificationsRead', { ids });
  await device.notifier.cancelNotifications(ids);
}
