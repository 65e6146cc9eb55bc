export type DiagnosticsRouteParams = {
  ObdScan: { vehicleId?: string; jobId?: string } | undefined;
};

export const diagnosticsRoutes = <></>;
