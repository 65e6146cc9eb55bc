import { DAYS_PER_WEEK, getWeekDates } from '../../domain/staff/weekDates';
import { addToDate } from '../../domain/time/calendarDates';
import { getKigaliDate } from '../../domain/time/kigaliTime';
import { createId } from '../../src/utils/createId';
import { addStaffMember, inviteMechanic } from '../client/garageFactories';
import type { SeedContext } from './SeedContext';
import { TEST_LOGINS } from './testLogins';

/** Weekday indexes from Monday. */
const WORKDAYS = { eric: [0, 1, 2, 3, 4, 5], diane: [0, 1, 3, 4, 5], olivier: [1, 2, 3, 4, 5] };
const SATURDAY_INDEX = 5;

export type SeedStaffIds = Record<keyof typeof WORKDAYS, string>;

/** Adds three mechanics, one with an account, and their shifts for last week and this week. */
export async function seedGarageStaff(
  { clients: { owner, mechanic } }: SeedContext,
  businessId: string,
): Promise<SeedStaffIds> {
  const staffIds = {
    eric: await addStaffMember(owner, businessId, TEST_LOGINS.mechanic.name, 'Senior mechanic'),
    diane: await addStaffMember(owner, businessId, 'Diane Umutoni', 'Auto electrician'),
    olivier: await addStaffMember(owner, businessId, 'Olivier Hakizimana', 'Apprentice'),
  };
  await inviteMechanic(owner, mechanic, staffIds.eric);

  const today = getKigaliDate(Date.now());
  for (const [dayIndex, date] of getWeekDates(addToDate(today, -DAYS_PER_WEEK, 'days')).entries()) {
    for (const name of Object.keys(WORKDAYS) as (keyof SeedStaffIds)[]) {
      if (WORKDAYS[name].includes(dayIndex)) {
        await owner.account.outbox.submitCommand('saveShift', {
          shiftId: createId(),
          staffId: staffIds[name],
          date,
          startMinute: name === 'diane' ? 7.5 * 60 : 8 * 60,
          endMinute: (dayIndex === SATURDAY_INDEX ? 13 : 17) * 60,
        });
      }
    }
  }
  await owner.runCommand('copyLastWeekShifts', { businessId, date: today });
  return staffIds;
}
