import { z } from 'zod';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { dateSchema, idSchema } from '../records/fieldSchemas';
import { upsertRecord } from '../records/recordWrites';
import { MS_PER_DAY, MS_PER_MINUTE, toKigaliMoment } from '../time/kigaliTime';
import { findAdjacentShifts } from './findShifts';
import { loadActiveStaffMember } from './loadActiveStaffMember';
import { buildShiftFields, findOverlappingShift } from './shift';

const minuteOfDaySchema = z
  .number()
  .int()
  .min(0)
  .lt(MS_PER_DAY / MS_PER_MINUTE);

const inputSchema = z.object({
  shiftId: idSchema,
  staffId: idSchema,
  date: dateSchema,
  /** Minutes after midnight in Kigali. An endMinute before startMinute is on the next date. */
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
});

export const saveShift = defineCommand(inputSchema, async (input, context) => {
  const { shiftId, date, startMinute, endMinute } = input;
  const member = await loadActiveStaffMember(context, input.staffId);
  const existingShift = await context.findRecord('shifts', shiftId);
  const adjacentShifts = await findAdjacentShifts(context, member.businessId, [date]);

  if (existingShift && existingShift.staffId !== member.id) {
    throw new CommandError('invalid_input', { field: 'staffId' });
  }
  if (startMinute === endMinute) {
    throw new CommandError('shift_empty');
  }
  const midnight = toKigaliMoment(date).valueOf();
  const fields = buildShiftFields(member, {
    id: shiftId,
    start: midnight + startMinute * MS_PER_MINUTE,
    end: midnight + endMinute * MS_PER_MINUTE + (endMinute < startMinute ? MS_PER_DAY : 0),
  });
  const overlappingShift = findOverlappingShift(adjacentShifts, fields);
  if (overlappingShift) {
    throw new CommandError('shift_overlap', { name: member.name, date: overlappingShift.date });
  }

  return [upsertRecord('shifts', existingShift, fields)];
});
