import { toKigaliMoment } from '../time/kigaliTime';

/** Returns the minutes after midnight in Kigali. */
export function getMinuteOfDay(timestamp: number): number {
  const time = toKigaliMoment(timestamp);
  return time.hour() * 60 + time.minute();
}
