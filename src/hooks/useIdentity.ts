import { createContext } from 'react';
import type { Profile } from '../../domain/account/profile';
import type { Role } from '../../domain/account/roles';
import type { Business } from '../../domain/business/business';
import { useRequiredContext } from './useRequiredContext';

export interface Identity {
  /** null for a guest. */
  profile: Profile | null;
  role: Role;
  /** The business that the active role works in, once there is one. */
  business: Business | null;
}

export const IdentityContext = createContext<Identity | null>(null);

export function useIdentity(): Identity {
  return useRequiredContext(IdentityContext, 'IdentityContext');
}
