import { findRoleBusiness } from '../../../domain/business/findRoleBusiness';
import { CommandError } from '../../../domain/commands/CommandError';
import { ACTIVE_TRIP_STATUSES } from '../../../domain/delivery/trip';
import { updateRecord } from '../../../domain/records/recordWrites';
import { callables } from '../../../domain/registry/callables';
import { defineCallable } from '../commands/defineCallable';
import type { ServerContext } from '../commands/ServerContext';

async function assertNoActiveTrip(context: ServerContext): Promise<void> {
  for (const status of ACTIVE_TRIP_STATUSES) {
    const [trip] = await context.findRecords('trips', { driverId: context.actor.id, status });
    if (trip) {
      throw new CommandError('role_in_use', { businessName: trip.retailerName });
    }
  }
}

/** A role grants no access, so any can be added. One with a business or a trip cannot be dropped. */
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
  if (actor.roles.includes('driver') && !roles.includes('driver')) {
    await assertNoActiveTrip(context);
  }
  context.stageWrites([updateRecord('profiles', actor, { roles: [...new Set(roles)] })]);
  return null;
});
