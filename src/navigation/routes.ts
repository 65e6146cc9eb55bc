import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRouteParams } from './accountRoutes';
import type { GarageRouteParams, GarageTabParams } from './garageRoutes';
import type { StockRouteParams, StockTabParams } from './stockRoutes';
import type { VehicleRouteParams, VehicleTabParams } from './vehicleRoutes';

export type TabParams = { Home: undefined; Settings: undefined } & GarageTabParams &
  VehicleTabParams &
  StockTabParams;

export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountRouteParams &
  GarageRouteParams &
  VehicleRouteParams &
  StockRouteParams;

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
