import type { TFunction } from 'i18next';
import type { Reminder } from '../../../domain/health/planReminders';
import { getVehicleName } from '../../../domain/vehicles/vehicle';
import type { LocalNotification } from '../../platform/notifications';
import { describeDocumentExpiry } from '../../utils/describeDocument';
import { joinDetails } from '../../utils/joinDetails';

export const REMINDER_ID_PREFIX = 'reminder.';

export interface DatedNotification {
  /** The Kigali date on which to show the notification. */
  date: string;
  notification: LocalNotification;
}

export function buildReminderNotification(
  t: TFunction,
  reminder: Reminder,
  today: string,
): DatedNotification {
  const { vehicle, date } = reminder;
  const fields = {
    id: REMINDER_ID_PREFIX + reminder.id,
    body: joinDetails(getVehicleName(vehicle), vehicle.plate),
  };

  if (reminder.kind === 'document_expiry') {
    const { document } = reminder;
    const title = describeDocumentExpiry(t, document, document.expiresOn < today);
    return {
      date,
      notification: {
        ...fields,
        title,
        data: { subjectCollection: 'documents', subjectId: document.id },
      },
    };
  }
  const title = t(`health.reminders.${reminder.kind}`);
  return {
    date,
    notification: {
      ...fields,
      title,
      data: { subjectCollection: 'vehicles', subjectId: vehicle.id },
    },
  };
}
