import type { OpeningHours } from '../business/business';

interface OpeningHoursGroup {
  /** 0 is Monday. */
  firstDayIndex: number;
  lastDayIndex: number;
  hours: OpeningHours[number];
}

/** Merges consecutive days that have the same hours. */
export function groupOpeningHours(openingHours: OpeningHours): OpeningHoursGroup[] {
  const groups: OpeningHoursGroup[] = [];
  for (const [dayIndex, hours] of openingHours.entries()) {
    const group = groups.at(-1);
    if (
      group &&
      group.hours?.opensAtMinute === hours?.opensAtMinute &&
      group.hours?.closesAtMinute === hours?.closesAtMinute
    ) {
      group.lastDayIndex = dayIndex;
    } else {
      groups.push({ firstDayIndex: dayIndex, lastDayIndex: dayIndex, hours });
    }
  }
  return groups;
}
