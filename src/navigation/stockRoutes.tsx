import { RetailerHomeScreen } from '../screens/RetailerHome/RetailerHomeScreen';
import type { TabDefinition } from './tabs';

export type StockTabParams = {
  Stock: undefined;
  Orders: undefined;
};

export type StockRouteParams = {
  Marketplace: { jobId?: string } | undefined;
};

export const stockRoutes = <></>;

export const garageStockTabs: TabDefinition[] = [];
export const retailerTabs: TabDefinition[] = [
  { name: 'Home', component: RetailerHomeScreen, icon: 'home' },
];
