import type { Profile } from '../account/profile';
import type { Role } from '../account/roles';
import { isBusinessOwner, isBusinessStaff } from '../commands/authorization';
import type { Business } from './business';

/** Returns the business in which the profile acts in the given role. */
export function findRoleBusiness(
  profile: Profile,
  role: Role,
  businesses: Business[],
): Business | null {
  const business = businesses.find(({ id, kind }) => {
    switch (role) {
      case 'owner':
        return kind === 'garage' && isBusinessOwner(profile, id);
      case 'retailer':
        return kind === 'retailer' && isBusinessOwner(profile, id);
      case 'mechanic':
        return kind === 'garage' && isBusinessStaff(profile, id) && !isBusinessOwner(profile, id);
      default:
        return false;
    }
  });
  return business ?? null;
}
