import { findIssuedInvoice, type Invoice } from '../billing/invoice';
import type { Job } from '../jobs/job';
import type { DiagnosticScan } from '../obd/scan';
import { compareDates } from '../time/calendarDates';
import { getKigaliDate } from '../time/kigaliTime';
import { getJobDate } from './getJobDate';
import type { ServiceRecord } from './serviceRecord';

interface HistoryFields {
  id: string;
  date: string;
  odometerKm: number | null;
  cost: number | null;
}

/** A new kind needs a builder here, and a case in describeHistoryEntry and in HistoryTab. */
export type HistoryEntry = HistoryFields &
  (
    | { kind: 'job'; job: Job }
    | { kind: 'inspection'; job: Job; summary: NonNullable<Job['inspectionSummary']> }
    | { kind: 'warranty'; job: Job; endsOn: string }
    | { kind: 'service_record'; record: ServiceRecord }
    | { kind: 'scan'; scan: DiagnosticScan }
  );

interface HistorySources {
  jobs: Job[];
  invoices: Invoice[];
  serviceRecords: ServiceRecord[];
  scans: DiagnosticScan[];
}

export interface VehicleHistory {
  /** Newest first. */
  entries: HistoryEntry[];
  totalCost: number;
}

function buildJobEntries(job: Job, invoices: Invoice[]): HistoryEntry[] {
  const invoice = findIssuedInvoice(invoices.filter(candidate => candidate.jobId === job.id));
  const fields = { job, date: getJobDate(job), odometerKm: null, cost: null };
  const entries: HistoryEntry[] = [
    {
      ...fields,
      kind: 'job',
      id: job.id,
      odometerKm: job.odometerKm,
      cost: invoice?.total ?? null,
    },
  ];

  if (job.warrantyEndsOn) {
    entries.push({
      ...fields,
      kind: 'warranty',
      id: `warranty-${job.id}`,
      endsOn: job.warrantyEndsOn,
    });
  }
  if (job.inspectionSummary) {
    const summary = job.inspectionSummary;
    entries.push({
      ...fields,
      kind: 'inspection',
      id: `inspection-${job.id}`,
      date: getKigaliDate(summary.signedAt),
      summary,
    });
  }
  // A cancelled job did no work, but its inspection still describes the vehicle.
  return entries.filter(entry => job.status !== 'cancelled' || entry.kind === 'inspection');
}

function buildServiceEntry(record: ServiceRecord): HistoryEntry {
  const { id, date, odometerKm, cost } = record;
  return { kind: 'service_record', id, date, odometerKm, cost, record };
}

function buildScanEntry(scan: DiagnosticScan): HistoryEntry {
  const { id, at, odometerKm } = scan;
  return { kind: 'scan', id, date: getKigaliDate(at), odometerKm, cost: null, scan };
}

export function buildVehicleHistory({
  jobs,
  invoices,
  serviceRecords,
  scans,
}: HistorySources): VehicleHistory {
  const newestJobsFirst = [...jobs].sort((first, second) => second.createdAt - first.createdAt);
  const entries = [
    ...newestJobsFirst.flatMap(job => buildJobEntries(job, invoices)),
    ...serviceRecords.map(buildServiceEntry),
    ...scans.map(buildScanEntry),
  ].sort((first, second) => compareDates(second.date, first.date));

  return { entries, totalCost: entries.reduce((sum, entry) => sum + (entry.cost ?? 0), 0) };
}
