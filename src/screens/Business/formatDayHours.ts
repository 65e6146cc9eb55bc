import type { OpeningHours } from '../../../domain/business/business';

function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}

export function formatDayHours({
  opensAtMinute,
  closesAtMinute,
}: NonNullable<OpeningHours[number]>): string {
  return `${formatMinuteOfDay(opensAtMinute)}–${formatMinuteOfDay(closesAtMinute)}`;
}
