import type { CommandContext } from '../commands/defineCommand';
import type { StaffMember } from './staffMember';

/** Returns the actor's own staff record in the garage. An owner normally has none. */
export async function findActorStaffMember(
  context: CommandContext,
  businessId: string,
): Promise<StaffMember | null> {
  const members = await context.findRecords('staffMembers', {
    businessId,
    profileId: context.actor.id,
  });
  return members[0] ?? null;
}
