import { z } from 'zod';
import { defineCollection } from '../records/defineCollection';
import { dateSchema, idSchema, timestampSchema } from '../records/fieldSchemas';
import { syncedRecordSchema } from '../records/recordSchemas';
import { getKigaliDate } from '../time/kigaliTime';
import { getStaffRecordScopes, type StaffMember } from './staffMember';

const shiftSchema = syncedRecordSchema.extend({
  businessId: idSchema,
  staffId: idSchema,
  start: timestampSchema,
  /** Exclusive, so one shift can start when another ends. */
  end: timestampSchema,
  /** The Kigali date of start. A night shift ends on the next date. */
  date: dateSchema,
});
export type Shift = z.infer<typeof shiftSchema>;

export function buildShiftFields(
  member: StaffMember,
  { id, start, end }: Pick<Shift, 'id' | 'start' | 'end'>,
) {
  return {
    id,
    readScopes: getStaffRecordScopes(member),
    businessId: member.businessId,
    staffId: member.id,
    start,
    end,
    date: getKigaliDate(start),
  };
}

export function findOverlappingShift(
  shifts: Shift[],
  shift: Pick<Shift, 'id' | 'staffId' | 'start' | 'end'>,
): Shift | undefined {
  return shifts.find(
    other =>
      other.id !== shift.id &&
      other.staffId === shift.staffId &&
      other.start < shift.end &&
      shift.start < other.end,
  );
}

export const shiftsCollection = defineCollection({
  schema: shiftSchema,
  subscriberRoles: ['owner', 'mechanic'],
  indexedFields: ['date'],
});
