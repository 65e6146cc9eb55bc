import type { OpeningHours } from '../business/business';
import { toKigaliMoment } from '../time/kigaliTime';

/** A day whose closing time is not after its opening time runs past midnight. */
export function isBusinessOpen(openingHours: OpeningHours, timestamp: number): boolean {
  const time = toKigaliMoment(timestamp);
  const minute = time.hour() * 60 + time.minute();
  const dayIndex = time.isoWeekday() - 1;
  const today = openingHours[dayIndex];
  const yesterday = openingHours.at(dayIndex - 1);

  if (
    yesterday &&
    yesterday.closesAtMinute <= yesterday.opensAtMinute &&
    minute < yesterday.closesAtMinute
  ) {
    return true;
  }
  if (!today || minute < today.opensAtMinute) {
    return false;
  }
  return minute < today.closesAtMinute || today.closesAtMinute <= today.opensAtMinute;
}
