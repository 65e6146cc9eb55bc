import { z } from 'zod';
import { dateSchema } from '../../../domain/records/fieldSchemas';
import { compareDates } from '../../../domain/time/calendarDates';
import { toKigaliMoment } from '../../../domain/time/kigaliTime';
import type { LocalNotifier } from '../../platform/notifications';
import type { KeyValueStorage } from '../../platform/storage';
import { parseJson } from '../../utils/parseJson';
import { REMINDER_ID_PREFIX, type DatedNotification } from './buildReminderNotification';

const LEDGER_KEY = 'reminderLedger';
const REMINDER_HOUR = 9;
/** Android keeps 50 triggers. Later reminders are scheduled as earlier ones pass. */
const MAX_SCHEDULED_COUNT = 45;

/** The date and text with which each notification id was shown or scheduled. */
const ledgerSchema = z.record(z.string(), z.object({ date: dateSchema, text: z.string() }));

/** Makes the device's reminders equal to plan. A reminder whose date has been reached is shown once. */
export async function reconcileNotifications(
  notifier: LocalNotifier,
  storage: KeyValueStorage,
  plan: DatedNotification[],
  today: string,
): Promise<void> {
  const previousLedger = parseJson(await storage.getItem(LEDGER_KEY), ledgerSchema) ?? {};
  const scheduledIds = (await notifier.getScheduledIds()).filter(id =>
    id.startsWith(REMINDER_ID_PREFIX),
  );
  const futureItems = plan
    .filter(item => item.date > today)
    .sort((first, second) => compareDates(first.date, second.date));
  const items = [
    ...plan.filter(item => item.date <= today),
    ...futureItems.slice(0, MAX_SCHEDULED_COUNT),
  ];

  const obsoleteIds = new Set([...scheduledIds, ...Object.keys(previousLedger)]);
  items.forEach(item => obsoleteIds.delete(item.notification.id));
  await notifier.cancelNotifications([...obsoleteIds]);

  const ledger: z.infer<typeof ledgerSchema> = {};
  for (const { date, notification } of items) {
    const { id, title, body } = notification;
    const previous = previousLedger[id];
    const text = `${title}\n${body}`;
    ledger[id] = { date, text };

    if (date > today) {
      if (!scheduledIds.includes(id) || previous?.text !== text) {
        await notifier.scheduleNotification(
          notification,
          toKigaliMoment(date).hour(REMINDER_HOUR).valueOf(),
        );
      }
    } else if (!previous || previous.date > today) {
      // The distance limit can make a reminder due before its scheduled trigger.
      await notifier.cancelNotifications([id]);
      await notifier.showNotification(notification);
    }
  }
  await storage.setItem(LEDGER_KEY, JSON.stringify(ledger));
}
