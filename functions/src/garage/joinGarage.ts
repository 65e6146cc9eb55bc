import { isBusinessOwner } from '../../../domain/commands/authorization';
import { CommandError } from '../../../domain/commands/CommandError';
import { updateRecord } from '../../../domain/records/recordWrites';
import { callables } from '../../../domain/registry/callables';
import { refreshAssignedJobs } from '../../../domain/staff/refreshAssignedJobs';
import { getEmploymentScopes } from '../../../domain/staff/staffMember';
import { defineCallable } from '../commands/defineCallable';
import { verifyAccessCode } from './accessCodes';

/** An account is a mechanic in at most one garage, and never in its own. */
export const joinGarage = defineCallable(callables.joinGarage, async (input, context) => {
  const { actor } = context;
  if (!actor.roles.includes('mechanic')) {
    throw new CommandError('role_required', { requiredRole: 'mechanic' });
  }
  const accessCode = await verifyAccessCode(context, 'staff_invite', input.code);
  const member = await context.getRecord('staffMembers', accessCode.subjectId);
  const garage = await context.getRecord('businesses', member.businessId);
  const memberships = await context.findRecords('staffMembers', { profileId: actor.id });

  if (member.profileId === actor.id) {
    return { businessName: garage.name };
  }
  if (accessCode.redeemedBy || !member.active) {
    throw new CommandError('access_code_invalid');
  }
  if (memberships.length > 0 || isBusinessOwner(actor, garage.id)) {
    throw new CommandError('already_in_garage');
  }

  const memberWrite = updateRecord('staffMembers', member, { profileId: actor.id });
  context.stageWrites([
    memberWrite,
    updateRecord('accessCodes', accessCode, { redeemedBy: actor.id }),
    updateRecord('profiles', actor, {
      grantedScopes: [...actor.grantedScopes, ...getEmploymentScopes(member)],
      staffIds: [...new Set([...actor.staffIds, member.id])],
    }),
    ...(await refreshAssignedJobs(context, memberWrite.record)),
  ]);
  return { businessName: garage.name };
});
