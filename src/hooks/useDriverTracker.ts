import { createContext } from 'react';
import { DriverTracker } from '../services/delivery/DriverTracker';
import { useRequiredContext } from './useRequiredContext';

export const DriverTrackerContext = createContext<DriverTracker | null>(null);

export function useDriverTracker(): DriverTracker {
  return useRequiredContext(DriverTrackerContext, 'DriverTrackerContext');
}
