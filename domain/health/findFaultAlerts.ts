import type { Job } from '../jobs/job';
import { isOpenJobStatus } from '../jobs/jobStatus';
import type { DiagnosticScan } from '../obd/scan';
import type { VehicleRecords } from '../vehicles/buildVehicleOverview';
import type { AlertFields } from './storedAlert';

export function getFaultAlertId(scanId: string, code: string): string {
  return `fault-${scanId}-${code}`;
}

/** A scan's alert is stored only once the owner resolves it or requests service from it. */
function buildScanAlerts(scan: DiagnosticScan): AlertFields[] {
  return scan.codes.map(({ code, description }) => ({
    id: getFaultAlertId(scan.id, code),
    vehicleId: scan.vehicleId,
    kind: 'fault_code',
    code,
    description: description || code,
    jobId: null,
    resolved: false,
    createdAt: scan.at,
  }));
}

function isJobOpenAt(job: Job, timestamp: number): boolean {
  return isOpenJobStatus(job.status) || (job.completedAt ?? 0) >= timestamp;
}

/** Returns the latest alert of each code, unless a later adapter scan no longer found the code. */
export function findFaultAlerts({ scans, storedAlerts, jobs }: VehicleRecords): AlertFields[] {
  const lastReadoutAt = Math.max(0, ...scans.filter(scan => scan.readout).map(scan => scan.at));
  // The sort is stable, so a stored alert replaces the derived one that has its id.
  const alerts = [
    ...scans.flatMap(buildScanAlerts),
    ...storedAlerts.filter(alert => alert.kind === 'fault_code'),
  ].sort((first, second) => first.createdAt - second.createdAt);

  const alertsByCode = new Map<string | null, AlertFields>();
  for (const alert of alerts) {
    // A code that is read again during its repair stays linked to that job.
    const earlierJob = jobs.find(job => job.id === alertsByCode.get(alert.code)?.jobId);
    const inheritedJobId =
      earlierJob && isJobOpenAt(earlierJob, alert.createdAt) ? earlierJob.id : null;
    alertsByCode.set(alert.code, { ...alert, jobId: alert.jobId ?? inheritedJobId });
  }
  return [...alertsByCode.values()].filter(alert => alert.createdAt >= lastReadoutAt);
}
