import {
  findExpiringDocuments,
  getExpiryStatus,
  type ExpiringDocument,
} from '../documents/documentStatus';
import type { Job } from '../jobs/job';
import { isOpenJobStatus } from '../jobs/jobStatus';
import type { VehicleRecords } from '../vehicles/buildVehicleOverview';
import type { Vehicle } from '../vehicles/vehicle';
import type { ServiceStatus } from './calculateServiceStatus';
import { findFaultAlerts } from './findFaultAlerts';
import type { AlertFields, StoredAlert } from './storedAlert';

/** An open alert. Its id is deterministic, so every phone of the owner derives the same one. */
export type HealthAlert = { id: string; vehicle: Vehicle; isOverdue: boolean } & (
  | { kind: 'service_due'; service: ServiceStatus }
  | { kind: 'document_expiry'; document: ExpiringDocument }
  | { kind: StoredAlert['kind']; record: AlertFields; openJob: Job | null }
);

export function sortHealthAlerts(alerts: HealthAlert[]): HealthAlert[] {
  return [...alerts].sort((first, second) => Number(second.isOverdue) - Number(first.isOverdue));
}

/** Returns the vehicle's open alerts, overdue ones first. */
export function deriveHealthAlerts(
  records: VehicleRecords,
  service: ServiceStatus,
  today: string,
): HealthAlert[] {
  const { vehicle, documents, storedAlerts, jobs } = records;
  const alerts: HealthAlert[] = [];

  for (const document of findExpiringDocuments(documents)) {
    const status = getExpiryStatus(document.expiresOn, today);
    if (status !== 'valid') {
      alerts.push({
        kind: 'document_expiry',
        id: `document-${document.id}`,
        vehicle,
        isOverdue: status === 'overdue',
        document,
      });
    }
  }

  if (service.status !== 'valid') {
    alerts.push({
      kind: 'service_due',
      id: `service-${vehicle.id}`,
      vehicle,
      isOverdue: service.status === 'overdue',
      service,
    });
  }

  const problems = storedAlerts.filter(record => record.kind === 'problem');
  for (const record of [...findFaultAlerts(records), ...problems].sort(
    (first, second) => second.createdAt - first.createdAt,
  )) {
    const job = jobs.find(candidate => candidate.id === record.jobId);
    if (!record.resolved && job?.status !== 'completed') {
      const openJob = job && isOpenJobStatus(job.status) ? job : null;
      alerts.push({ kind: record.kind, id: record.id, vehicle, isOverdue: false, record, openJob });
    }
  }
  return sortHealthAlerts(alerts);
}
