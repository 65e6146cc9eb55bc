import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRouteParams } from './accountRoutes';
import type { DeliveryRouteParams, DeliveryTabParams } from './deliveryRoutes';
import type { DiagnosticsRouteParams } from './diagnosticsRoutes';
import type { GarageRouteParams, GarageTabParams } from './garageRoutes';
import type { MessagingRouteParams, MessagingTabParams } from './messagingRoutes';
import type { StockRouteParams, StockTabParams } from './stockRoutes';
import type { VehicleRouteParams, VehicleTabParams } from './vehicleRoutes';

export type TabParams = { Home: undefined; Settings: undefined } & GarageTabParams &
  VehicleTabParams &
  StockTabParams &
  DeliveryTabParams &
  MessagingTabParams;

export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountRouteParams &
  GarageRouteParams &
  VehicleRouteParams &
  StockRouteParams &
  DeliveryRouteParams &
  MessagingRouteParams &
  DiagnosticsRouteParams;

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
