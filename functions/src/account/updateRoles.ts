import { findRoleBusiness } from '../../../domain/business/findRoleBusiness';
import { CommandError } from '../../../domain/commands/CommandError';
import { updateRecord } from '../../../domain/records/recordWrites';
import { callables } from '../../../domain/registry/callables';
import { defineCallable } from '../commands/defineCallable';

/** A role grants no access, so any can be added. One that works in a business cannot be dropped. */
export const updateRoles = defineCallable(callables.updateRoles, async ({ roles }, context) => {
  const { actor } = context;
  const businessIds = new Set(actor.grantedScopes.map(scope => scope.split(':')[1] ?? ''));
  const businesses = await Promise.all(
    [...businessIds].map(id => context.findRecord('businesses', id)),
  );

  for (const droppedRole of actor.roles.filter(role => !roles.includes(role))) {
    const business = findRoleBusiness(
      actor,
      droppedRole,
      businesses.filter(candidate => candidate !== null),
    );
    if (business) {
      throw new CommandError('role_in_use', { businessName: business.name });
    }
  }
  context.stageWrites([updateRecord('profiles', actor, { roles: [...new Set(roles)] })]);
  return null;
});
