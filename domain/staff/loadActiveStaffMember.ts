import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import type { CommandContext } from '../commands/defineCommand';
import type { StaffMember } from './staffMember';

/** Loads a staff member, and checks that they are active and that the actor employs them. */
export async function loadActiveStaffMember(
  context: CommandContext,
  staffId: string,
): Promise<StaffMember> {
  const member = await context.getRecord('staffMembers', staffId);

  assertBusinessOwner(context.actor, member.businessId);
  if (!member.active) {
    throw new CommandError('staff_inactive', { name: member.name });
  }
  return member;
}
