import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { deleteRecord } from '../records/recordWrites';

export const deleteShift = defineCommand(
  z.object({ shiftId: idSchema }),
  async (input, context) => {
    const shift = await context.getRecord('shifts', input.shiftId);

    assertBusinessOwner(context.actor, shift.businessId);

    return [deleteRecord('shifts', shift)];
  },
);
