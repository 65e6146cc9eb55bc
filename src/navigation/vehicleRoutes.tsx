import type { DirectoryEntry } from '../../domain/business/directoryEntry';
import { CustomerHomeScreen } from '../screens/CustomerHome/CustomerHomeScreen';
import { JobHistoryScreen } from '../screens/CustomerHome/JobHistoryScreen';
import { FinderScreen } from '../screens/Finder/FinderScreen';
import { ServiceRequestScreen } from '../screens/Finder/ServiceRequestScreen';
import { VehicleFormScreen } from '../screens/Vehicles/VehicleFormScreen';
import { VehiclesScreen } from '../screens/Vehicles/VehiclesScreen';
import { Stack } from './RootStack';
import type { TabDefinition } from './tabs';

export type VehicleTabParams = {
  Vehicles: undefined;
  Find: undefined;
};

export type VehicleRouteParams = {
  VehicleForm: { vehicleId: string } | undefined;
  ServiceRequest: { garage: Pick<DirectoryEntry, 'id' | 'name' | 'phone'> };
  JobHistory: undefined;
};

export const vehicleRoutes = (
  <>
    <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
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
