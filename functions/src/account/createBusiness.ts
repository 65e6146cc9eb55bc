import { OWNER_ROLES_BY_KIND } from '../../../domain/business/business';
import { CommandError } from '../../../domain/commands/CommandError';
import { createRecord, updateRecord } from '../../../domain/records/recordWrites';
import { getOwnerScope, getStaffScope } from '../../../domain/records/scopes';
import { callables } from '../../../domain/registry/callables';
import { defineCallable } from '../commands/defineCallable';
import { getDatabase } from '../database/getDatabase';

/** An account owns at most one business of each kind, so a retry returns the existing one. */
export const createBusiness = defineCallable(callables.createBusiness, async (input, context) => {
  const { actor } = context;
  const requiredRole = OWNER_ROLES_BY_KIND[input.kind];
  if (!actor.roles.includes(requiredRole)) {
    throw new CommandError('role_required', { requiredRole });
  }

  const [existingBusiness] = await context.findRecords('businesses', {
    ownerId: actor.id,
    kind: input.kind,
  });
  if (existingBusiness) {
    return { businessId: existingBusiness.id };
  }

  const businessId = getDatabase().collection('businesses').doc().id;
  const grantedScopes = [
    ...actor.grantedScopes,
    getOwnerScope(businessId),
    getStaffScope(businessId),
  ];
  context.stageWrites([
    createRecord('businesses', {
      ...input,
      id: businessId,
      readScopes: [getStaffScope(businessId)],
      ownerId: actor.id,
      isClosed: false,
      ratingAvg: 0,
      ratingCount: 0,
    }),
    updateRecord('profiles', actor, { grantedScopes }),
  ]);
  return { businessId };
});
