import type { Role } from '../../../domain/account/roles';
import { OWNER_ROLES_BY_KIND } from '../../../domain/business/business';
import { CommandError } from '../../../domain/commands/CommandError';
import { ACTIVE_TRIP_STATUSES } from '../../../domain/delivery/trip';
import { updateRecord } from '../../../domain/records/recordWrites';
import { callables } from '../../../domain/registry/callables';
import { defineCallable } from '../commands/defineCallable';
import type { ServerContext } from '../commands/ServerContext';
import { closeBusiness } from './closeBusiness';
import { leaveGarage } from './leaveGarage';

async function assertNoActiveTrip(context: ServerContext): Promise<void> {
  for (const status of ACTIVE_TRIP_STATUSES) {
    const [trip] = await context.findRecords('trips', { driverId: context.actor.id, status });
    if (trip) {
      throw new CommandError('role_in_use', { businessName: trip.retailerName });
    }
  }
}

/** A business is open exactly while its owner has the role that runs it. */
async function updateOwnedBusinesses(context: ServerContext, roles: Role[]): Promise<void> {
  for (const business of await context.findRecords('businesses', { ownerId: context.actor.id })) {
    const hasOwnerRole = roles.includes(OWNER_ROLES_BY_KIND[business.kind]);
    if (hasOwnerRole && business.isClosed) {
      context.stageWrites([updateRecord('businesses', business, { isClosed: false })]);
    } else if (!hasOwnerRole && !business.isClosed) {
      await closeBusiness(context, business);
    }
  }
}

/** A role grants no access, so any can be added. Dropping one ends the work done in it. */
export const updateRoles = defineCallable(callables.updateRoles, async ({ roles }, context) => {
  if (!roles.includes('driver')) {
    await assertNoActiveTrip(context);
  }
  if (!roles.includes('mechanic')) {
    await leaveGarage(context);
  }
  await updateOwnedBusinesses(context, roles);
  // Staged last, so that the profile's effects run after revokeStaffAccess has changed its scopes.
  context.stageWrites([updateRecord('profiles', context.actor, { roles: [...new Set(roles)] })]);
  return null;
});
