import type { TabDefinition } from './tabs';
import { customerHomeTab, vehiclesTab } from './vehicleRoutes';

export type DeliveryRouteParams = { Trip: undefined; Settlements: undefined };

export const deliveryRoutes = <></>;

export type DeliveryTabParams = { Earnings: undefined };

export const driverTabs: TabDefinition[] = [customerHomeTab, vehiclesTab];
