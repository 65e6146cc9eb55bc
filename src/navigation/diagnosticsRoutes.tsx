import { ObdScanScreen } from '../screens/Obd/ObdScanScreen';
import { ScanDetailScreen } from '../screens/Obd/ScanDetailScreen';
import { Stack } from './RootStack';

export type DiagnosticsRouteParams = {
  /** Without parameters, garage staff first select one of their open jobs. */
  ObdScan: { vehicleId?: string; jobId?: string } | undefined;
  ScanDetail: { scanId: string };
};

export const diagnosticsRoutes = (
  <>
    <Stack.Screen name="ObdScan" component={ObdScanScreen} />
    <Stack.Screen name="ScanDetail" component={ScanDetailScreen} />
  </>
);
