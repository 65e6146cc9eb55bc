import type { OdometerReading } from '../../../domain/vehicles/odometerReadings';

/** What a scan is saved to. */
export interface ScanTarget {
  vehicleId: string;
  /** null for an owner's own scan. */
  jobId: string | null;
  label: string;
  vin: string | null;
  odometerKm: number | null;
  /** The readings that a new odometer value must agree with. */
  readings: OdometerReading[];
  canClearCodes: boolean;
}
