import type { NearbyRetailer, PartOffer } from '../../domain/marketplace/partOffer';
import { ListingScreen } from '../screens/Marketplace/ListingScreen';
import { MarketplaceScreen } from '../screens/Marketplace/MarketplaceScreen';
import { ReorderScreen } from '../screens/Marketplace/ReorderScreen';
import { RetailerCatalogueScreen } from '../screens/Marketplace/RetailerCatalogueScreen';
import { NewOrdersBadge } from '../screens/Orders/components/NewOrdersBadge';
import type { OrderFilter } from '../screens/Orders/components/OrderList';
import { OrderPaymentScreen } from '../screens/Orders/OrderPaymentScreen';
import { OrderScreen } from '../screens/Orders/OrderScreen';
import { PurchasesScreen } from '../screens/Orders/PurchasesScreen';
import { RetailerOrdersScreen } from '../screens/Orders/RetailerOrdersScreen';
import { RetailerHomeScreen } from '../screens/RetailerHome/RetailerHomeScreen';
import { SalesReportScreen } from '../screens/RetailerHome/SalesReportScreen';
import type { StockFilter } from '../screens/Stock/components/PartList';
import { CounterSaleScreen } from '../screens/Stock/CounterSaleScreen';
import { PartDetailScreen } from '../screens/Stock/PartDetailScreen';
import { PartFormScreen } from '../screens/Stock/PartFormScreen';
import { PartImportScreen } from '../screens/Stock/PartImportScreen';
import { StockScreen } from '../screens/Stock/StockScreen';
import { Stack } from './RootStack';
import type { TabDefinition } from './tabs';

export type StockTabParams = {
  Stock: { filter?: StockFilter } | undefined;
  Orders: { filter?: OrderFilter } | undefined;
};

export type StockRouteParams = {
  PartDetail: { partId: string };
  PartForm: { businessId: string } | { partId: string };
  PartImport: { businessId: string };
  CounterSale: { businessId: string };
  SalesReport: { businessId: string };
  Marketplace: { jobId?: string; searchText?: string } | undefined;
  RetailerCatalogue: { retailer: NearbyRetailer; jobId?: string };
  Listing: { offer: PartOffer; jobId?: string };
  Reorder: { businessId: string; jobId?: string };
  Purchases: undefined;
  Order: { orderId: string };
  OrderPayment: { orderId: string };
};

export const stockRoutes = (
  <>
    <Stack.Screen name="PartDetail" component={PartDetailScreen} />
    <Stack.Screen name="PartForm" component={PartFormScreen} />
    <Stack.Screen name="PartImport" component={PartImportScreen} />
    <Stack.Screen name="CounterSale" component={CounterSaleScreen} />
    <Stack.Screen name="SalesReport" component={SalesReportScreen} />
    <Stack.Screen name="Marketplace" component={MarketplaceScreen} />
    <Stack.Screen name="RetailerCatalogue" component={RetailerCatalogueScreen} />
    <Stack.Screen name="Listing" component={ListingScreen} />
    <Stack.Screen name="Reorder" component={ReorderScreen} />
    <Stack.Screen name="Purchases" component={PurchasesScreen} />
    <Stack.Screen name="Order" component={OrderScreen} />
    <Stack.Screen name="OrderPayment" component={OrderPaymentScreen} />
  </>
);

const stockTab: TabDefinition = { name: 'Stock', component: StockScreen, icon: 'cube' };

export const garageStockTabs: TabDefinition[] = [stockTab];

export const retailerTabs: TabDefinition[] = [
  { name: 'Home', component: RetailerHomeScreen, icon: 'home' },
  { name: 'Orders', component: RetailerOrdersScreen, icon: 'receipt', Badge: NewOrdersBadge },
  stockTab,
];
