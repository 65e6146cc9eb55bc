import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';

/** Restores the member by name only. Access needs a new invite. */
export const reactivateStaffMember = defineCommand(
  z.object({ staffId: idSchema }),
  async (input, context) => {
    const member = await context.getRecord('staffMembers', input.staffId);

    assertBusinessOwner(context.actor, member.businessId);

    return [updateRecord('staffMembers', member, { active: true })];
  },
);
