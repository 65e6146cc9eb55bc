import type { DirectoryEntry } from '../../domain/business/directoryEntry';
import { CustomerHomeScreen } from '../screens/CustomerHome/CustomerHomeScreen';
import { JobHistoryScreen } from '../screens/CustomerHome/JobHistoryScreen';
import { DocumentDetailScreen } from '../screens/Documents/DocumentDetailScreen';
import { DocumentFormScreen } from '../screens/Documents/DocumentFormScreen';
import { FinderScreen } from '../screens/Finder/FinderScreen';
import { GarageDetailScreen } from '../screens/Finder/GarageDetailScreen';
import { GarageFinderScreen } from '../screens/Finder/GarageFinderScreen';
import { ServiceRequestScreen } from '../screens/Finder/ServiceRequestScreen';
import { VehicleDetailScreen, type VehicleTab } from '../screens/Vehicles/VehicleDetailScreen';
import { VehicleFormScreen } from '../screens/Vehicles/VehicleFormScreen';
import { VehiclesScreen } from '../screens/Vehicles/VehiclesScreen';
import { Stack } from './RootStack';
import type { TabDefinition } from './tabs';

export type VehicleTabParams = {
  Vehicles: undefined;
  Find: undefined;
};

/** Prefills a service request. */
export interface ServiceRequestDraft {
  vehicleId: string;
  description?: string;
  /** The stored alert to link to the new job. */
  alertId?: string;
}

export type VehicleRouteParams = {
  VehicleDetail: { vehicleId: string; tab?: VehicleTab };
  VehicleForm: { vehicleId: string } | undefined;
  DocumentDetail: { documentId: string };
  DocumentForm: { vehicleId: string } | { documentId: string; isRenewal?: boolean };
  /** Starts a service request with the choice of a garage. Every role can open it. */
  GarageFinder: { draft: ServiceRequestDraft };
  GarageDetail: { garage: DirectoryEntry; distanceKm: number; draft?: ServiceRequestDraft };
  ServiceRequest: {
    garage: Pick<DirectoryEntry, 'id' | 'name' | 'phone'>;
    draft?: ServiceRequestDraft;
  };
  JobHistory: undefined;
};

export const vehicleRoutes = (
  <>
    <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
    <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
    <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
    <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
    <Stack.Screen name="GarageFinder" component={GarageFinderScreen} />
    <Stack.Screen name="GarageDetail" component={GarageDetailScreen} />
    <Stack.Screen name="ServiceRequest" component={ServiceRequestScreen} />
    <Stack.Screen name="JobHistory" component={JobHistoryScreen} />
  </>
);

export const customerHomeTab: TabDefinition = {
  name: 'Home',
  component: CustomerHomeScreen,
  icon: 'home',
};
export const vehiclesTab: TabDefinition = {
  name: 'Vehicles',
  component: VehiclesScreen,
  icon: 'car-sport',
};
export const findTab: TabDefinition = { name: 'Find', component: FinderScreen, icon: 'map' };
