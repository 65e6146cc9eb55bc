import type { LineItem } from '../../domain/billing/pricing';
import type { BusinessKind } from '../../domain/business/business';
import { InvoiceEditorScreen } from '../screens/Billing/InvoiceEditorScreen';
import { QuoteEditorScreen } from '../screens/Billing/QuoteEditorScreen';
import { SavedServiceEditorScreen } from '../screens/Billing/SavedServiceEditorScreen';
import { SavedServiceListScreen } from '../screens/Billing/SavedServiceListScreen';
import {
  BusinessEditorScreen,
  type BusinessSection,
} from '../screens/Business/BusinessEditorScreen';
import { BusinessProfileScreen } from '../screens/Business/BusinessProfileScreen';
import { BusinessSetupScreen } from '../screens/Business/BusinessSetupScreen';
import { ClaimVehicleScreen } from '../screens/Customers/ClaimVehicleScreen';
import { CustomerDetailScreen } from '../screens/Customers/CustomerDetailScreen';
import { CustomerEditorScreen } from '../screens/Customers/CustomerEditorScreen';
import { CustomerListScreen } from '../screens/Customers/CustomerListScreen';
import { GarageHomeScreen } from '../screens/GarageHome/GarageHomeScreen';
import { InspectionEditorScreen } from '../screens/Inspections/InspectionEditorScreen';
import { InspectionReportScreen } from '../screens/Inspections/InspectionReportScreen';
import type { JobFilter, MechanicFilter } from '../screens/Jobs/filterJobs';
import { JobCompletionScreen } from '../screens/Jobs/JobCompletionScreen';
import { JobDetailScreen } from '../screens/Jobs/JobDetailScreen';
import { JobEditorScreen } from '../screens/Jobs/JobEditorScreen';
import { JobListScreen } from '../screens/Jobs/JobListScreen';
import { JobUpdateScreen } from '../screens/Jobs/JobUpdateScreen';
import { NewJobScreen } from '../screens/Jobs/NewJobScreen';
import { ReworkScreen } from '../screens/Jobs/ReworkScreen';
import { JobPaymentScreen } from '../screens/Payments/JobPaymentScreen';
import { DebtorsScreen } from '../screens/Reports/DebtorsScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { JoinGarageScreen } from '../screens/Staff/JoinGarageScreen';
import { MechanicShiftsScreen } from '../screens/Staff/MechanicShiftsScreen';
import { StaffMemberScreen } from '../screens/Staff/StaffMemberScreen';
import { StaffScreen } from '../screens/Staff/StaffScreen';
import { Stack } from './RootStack';
import type { TabDefinition } from './tabs';

export type GarageTabParams = {
  Jobs: { filter?: JobFilter; mechanicFilter?: MechanicFilter } | undefined;
  Shifts: undefined;
};

export type GarageRouteParams = {
  BusinessSetup: { kind: BusinessKind };
  BusinessProfile: undefined;
  BusinessEditor: { section: BusinessSection };
  NewJob: { garageVehicleId: string } | undefined;
  JobDetail: { jobId: string };
  JobEditor: { jobId: string };
  JobUpdate: { jobId: string };
  JobCompletion: { jobId: string };
  Rework: { jobId: string };
  InspectionEditor: { jobId: string };
  InspectionReport: { jobId: string };
  QuoteEditor: { jobId: string };
  InvoiceEditor: { jobId: string };
  JobPayment: { jobId: string };
  SavedServiceList: undefined;
  /** A new service has lines only. */
  SavedServiceEditor: { id?: string; name?: string; lines: LineItem[] };
  CustomerList: undefined;
  CustomerDetail: { garageVehicleId: string };
  CustomerEditor: { garageVehicleId: string };
  ClaimVehicle: undefined;
  Staff: undefined;
  StaffMember: { staffId: string };
  JoinGarage: undefined;
  Reports: undefined;
  Debtors: undefined;
};

export const garageRoutes = (
  <>
    <Stack.Screen name="BusinessSetup" component={BusinessSetupScreen} />
    <Stack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
    <Stack.Screen name="BusinessEditor" component={BusinessEditorScreen} />
    <Stack.Screen name="NewJob" component={NewJobScreen} />
    <Stack.Screen name="JobDetail" component={JobDetailScreen} />
    <Stack.Screen name="JobEditor" component={JobEditorScreen} />
    <Stack.Screen name="JobUpdate" component={JobUpdateScreen} />
    <Stack.Screen name="JobCompletion" component={JobCompletionScreen} />
    <Stack.Screen name="Rework" component={ReworkScreen} />
    <Stack.Screen name="InspectionEditor" component={InspectionEditorScreen} />
    <Stack.Screen name="InspectionReport" component={InspectionReportScreen} />
    <Stack.Screen name="QuoteEditor" component={QuoteEditorScreen} />
    <Stack.Screen name="InvoiceEditor" component={InvoiceEditorScreen} />
    <Stack.Screen name="JobPayment" component={JobPaymentScreen} />
    <Stack.Screen name="SavedServiceList" component={SavedServiceListScreen} />
    <Stack.Screen name="SavedServiceEditor" component={SavedServiceEditorScreen} />
    <Stack.Screen name="CustomerList" component={CustomerListScreen} />
    <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
    <Stack.Screen name="CustomerEditor" component={CustomerEditorScreen} />
    <Stack.Screen name="ClaimVehicle" component={ClaimVehicleScreen} />
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="StaffMember" component={StaffMemberScreen} />
    <Stack.Screen name="JoinGarage" component={JoinGarageScreen} />
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="Debtors" component={DebtorsScreen} />
  </>
);

export const garageHomeTab: TabDefinition = {
  name: 'Home',
  component: GarageHomeScreen,
  icon: 'home',
};
export const jobsTab: TabDefinition = { name: 'Jobs', component: JobListScreen, icon: 'construct' };
export const mechanicTabs: TabDefinition[] = [
  garageHomeTab,
  jobsTab,
  { name: 'Shifts', component: MechanicShiftsScreen, icon: 'calendar' },
];
