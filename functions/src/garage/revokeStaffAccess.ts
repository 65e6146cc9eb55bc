import { deleteRecord, updateRecord } from '../../../domain/records/recordWrites';
import { getEmploymentScopes } from '../../../domain/staff/staffMember';
import { defineEffect } from '../effects/defineEffect';

/** Revokes a deactivated member's invite and scopes. Their phone then purges the garage's records. */
export const revokeStaffAccess = defineEffect(
  'staffMembers',
  async ({ before, after: member }, context) => {
    if (!before?.active || member.active) {
      return [];
    }
    const invites = await context.findRecords('accessCodes', {
      kind: 'staff_invite',
      subjectId: member.id,
    });
    const profile = before.profileId
      ? await context.findRecord('profiles', before.profileId)
      : null;

    const writes = invites.map(invite => deleteRecord('accessCodes', invite));
    if (profile) {
      const revokedScopes = getEmploymentScopes(member);
      const grantedScopes = profile.grantedScopes.filter(scope => !revokedScopes.includes(scope));
      writes.push(updateRecord('profiles', profile, { grantedScopes }));
    }
    return writes;
  },
);
