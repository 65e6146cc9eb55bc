import type { Profile } from '../account/profile';
import { getOwnerScope, getStaffScope } from '../records/scopes';
import { CommandError } from './CommandError';

export function isBusinessOwner(actor: Profile, businessId: string): boolean {
  return actor.grantedScopes.includes(getOwnerScope(businessId));
}

export function isBusinessStaff(actor: Profile, businessId: string): boolean {
  return actor.grantedScopes.includes(getStaffScope(businessId));
}

export function assertBusinessOwner(actor: Profile, businessId: string): void {
  if (!isBusinessOwner(actor, businessId)) {
    throw new CommandError('permission_denied', { requiredScope: getOwnerScope(businessId) });
  }
}

export function assertBusinessStaff(actor: Profile, businessId: string): void {
  if (!isBusinessStaff(actor, businessId)) {
    throw new CommandError('permission_denied', { requiredScope: getStaffScope(businessId) });
  }
}
