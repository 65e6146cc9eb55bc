import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { dateSchema, idSchema } from '../records/fieldSchemas';
import { createRecord } from '../records/recordWrites';
import { addToDate } from '../time/calendarDates';
import { MS_PER_DAY } from '../time/kigaliTime';
import { findAdjacentShifts, findShifts } from './findShifts';
import { buildShiftFields, findOverlappingShift } from './shift';
import { DAYS_PER_WEEK, getWeekDates } from './weekDates';

const MS_PER_WEEK = DAYS_PER_WEEK * MS_PER_DAY;

const inputSchema = z.object({ businessId: idSchema, date: dateSchema });

/** Fills the week that contains date from the week before. A copy that would overlap is skipped. */
export const copyLastWeekShifts = defineCommand(
  inputSchema,
  async ({ businessId, date }, context) => {
    assertBusinessOwner(context.actor, businessId);
    const members = await context.findRecords('staffMembers', { businessId, active: true });
    const sourceShifts = await findShifts(
      context,
      businessId,
      getWeekDates(addToDate(date, -DAYS_PER_WEEK, 'days')),
    );
    const existingShifts = await findAdjacentShifts(context, businessId, getWeekDates(date));

    const copies = members
      .flatMap(member =>
        sourceShifts
          .filter(shift => shift.staffId === member.id)
          .map(({ start, end }) =>
            buildShiftFields(member, {
              id: `${context.commandId}_${member.id}_${start}`,
              start: start + MS_PER_WEEK,
              end: end + MS_PER_WEEK,
            }),
          ),
      )
      .filter(copy => !findOverlappingShift(existingShifts, copy));
    if (copies.length === 0) {
      throw new CommandError('no_shifts_to_copy');
    }

    return copies.map(copy => createRecord('shifts', copy));
  },
);
