import type { BusinessKind } from '../../domain/business/business';
import { InvoiceEditorScreen } from '../screens/Billing/InvoiceEditorScreen';
import { QuoteEditorScreen } from '../screens/Billing/QuoteEditorScreen';
import { BusinessSetupScreen } from '../screens/Business/BusinessSetupScreen';
import { GarageHomeScreen } from '../screens/GarageHome/GarageHomeScreen';
import type { JobFilter } from '../screens/Jobs/filterJobs';
import { JobDetailScreen } from '../screens/Jobs/JobDetailScreen';
import { JobListScreen } from '../screens/Jobs/JobListScreen';
import { JobPaymentScreen } from '../screens/Payments/JobPaymentScreen';
import { Stack } from './RootStack';
import type { TabDefinition } from './tabs';

export type GarageTabParams = {
  Jobs: { filter?: JobFilter } | undefined;
};

export type GarageRouteParams = {
  BusinessSetup: { kind: BusinessKind };
  BusinessProfile: undefined;
  ClaimVehicle: undefined;
  InspectionReport: { jobId: string };
  JobDetail: { jobId: string };
  QuoteEditor: { jobId: string };
  InvoiceEditor: { jobId: string };
  JobPayment: { jobId: string };
};

export const garageRoutes = (
  <>
    <Stack.Screen name="BusinessSetup" component={BusinessSetupScreen} />
    <Stack.Screen name="JobDetail" component={JobDetailScreen} />
    <Stack.Screen name="QuoteEditor" component={QuoteEditorScreen} />
    <Stack.Screen name="InvoiceEditor" component={InvoiceEditorScreen} />
    <Stack.Screen name="JobPayment" component={JobPaymentScreen} />
  </>
);

export const garageHomeTab: TabDefinition = {
  name: 'Home',
  component: GarageHomeScreen,
  icon: 'home',
};
export const jobsTab: TabDefinition = { name: 'Jobs', component: JobListScreen, icon: 'construct' };
export const mechanicTabs: TabDefinition[] = [garageHomeTab, jobsTab];
