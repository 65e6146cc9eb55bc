import { CommandError } from '../../../domain/commands/CommandError';
import { callables } from '../../../domain/registry/callables';
import { loadActiveStaffMember } from '../../../domain/staff/loadActiveStaffMember';
import { defineCallable } from '../commands/defineCallable';
import { issueAccessCode } from './accessCodes';

export const createStaffInvite = defineCallable(
  callables.createStaffInvite,
  async (input, context) => {
    const member = await loadActiveStaffMember(context, input.staffId);

    if (member.profileId) {
      throw new CommandError('account_already_linked');
    }

    return issueAccessCode(context, 'staff_invite', member.id);
  },
);
