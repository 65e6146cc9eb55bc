import { DispatchScreen } from '../screens/Dispatch/DispatchScreen';
import { DriverHomeScreen } from '../screens/DriverHome/DriverHomeScreen';
import { EarningsScreen } from '../screens/Earnings/EarningsScreen';
import { SettlementScreen } from '../screens/Settlements/SettlementScreen';
import { SettlementsScreen } from '../screens/Settlements/SettlementsScreen';
import { TripScreen } from '../screens/Trip/TripScreen';
import { Stack } from './RootStack';
import type { TabDefinition } from './tabs';
import { vehiclesTab } from './vehicleRoutes';

export type DeliveryRouteParams = {
  Trip: undefined;
  Dispatch: { orderId: string };
  Settlements: undefined;
  Settlement: { settlementId: string };
};

export const deliveryRoutes = (
  <>
    <Stack.Screen name="Trip" component={TripScreen} />
    <Stack.Screen name="Dispatch" component={DispatchScreen} />
    <Stack.Screen name="Settlements" component={SettlementsScreen} />
    <Stack.Screen name="Settlement" component={SettlementScreen} />
  </>
);

export type DeliveryTabParams = { Earnings: undefined };

export const driverTabs: TabDefinition[] = [
  { name: 'Home', component: DriverHomeScreen, icon: 'home' },
  { name: 'Earnings', component: EarningsScreen, icon: 'wallet' },
  vehiclesTab,
];
