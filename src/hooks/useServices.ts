import { createContext } from 'react';
import type { PlatformServices } from '../platform/PlatformServices';
import { SessionManager } from '../services/auth/SessionManager';
import { useRequiredContext } from './useRequiredContext';

export interface AppServices {
  platform: PlatformServices;
  session: SessionManager;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function usePlatform(): PlatformServices {
  return useRequiredContext(ServicesContext, 'ServicesContext').platform;
}

export function useSession(): SessionManager {
  return useRequiredContext(ServicesContext, 'ServicesContext').session;
}
