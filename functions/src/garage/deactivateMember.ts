import type { RecordWrite } from '../../../domain/records/recordWrites';
import { getOwnerScope } from '../../../domain/records/scopes';
import { deactivateStaffMember } from '../../../domain/staff/deactivateStaffMember';
import type { StaffMember } from '../../../domain/staff/staffMember';
import type { ServerContext } from '../commands/ServerContext';

/** Executes the owner's command on their behalf, which also unassigns jobs and removes future shifts. */
export async function deactivateMember(
  member: StaffMember,
  context: ServerContext,
): Promise<RecordWrite[]> {
  const actor = { ...context.actor, grantedScopes: [getOwnerScope(member.businessId)] };
  return member.active
    ? deactivateStaffMember.execute({ staffId: member.id }, { ...context, actor })
    : [];
}
