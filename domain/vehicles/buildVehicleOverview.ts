import type { VehicleDocument } from '../documents/vehicleDocument';
import type { FuelLog } from '../fuel/buildFuelSeries';
import { calculateConsumption } from '../fuel/calculateConsumption';
import type { FuelEntry } from '../fuel/fuelEntry';
import { calculateServiceStatus, type ServiceStatus } from '../health/calculateServiceStatus';
import { deriveHealthAlerts, type HealthAlert } from '../health/deriveHealthAlerts';
import type { StoredAlert } from '../health/storedAlert';
import type { ServiceRecord } from '../history/serviceRecord';
import type { Job } from '../jobs/job';
import type { DiagnosticScan } from '../obd/scan';
import {
  collectOdometerReadings,
  getCurrentOdometerKm,
  type OdometerReading,
} from './odometerReadings';
import type { Vehicle } from './vehicle';

export interface VehicleRecords {
  vehicle: Vehicle;
  fuelEntries: FuelEntry[];
  documents: VehicleDocument[];
  serviceRecords: ServiceRecord[];
  storedAlerts: StoredAlert[];
  jobs: Job[];
  /** Newest first. */
  scans: DiagnosticScan[];
}

/** A vehicle's records, and everything derived from them. No derived value is stored. */
export interface VehicleOverview extends VehicleRecords {
  id: string;
  today: string;
  readings: OdometerReading[];
  odometerKm: number;
  fuelLog: FuelLog;
  service: ServiceStatus;
  alerts: HealthAlert[];
}

export function buildVehicleOverview(records: VehicleRecords, today: string): VehicleOverview {
  const { vehicle, fuelEntries } = records;
  const readings = collectOdometerReadings(records);
  const service = calculateServiceStatus(records, readings, today);

  return {
    ...records,
    id: vehicle.id,
    today,
    readings,
    odometerKm: getCurrentOdometerKm(readings),
    fuelLog: {
      entries: fuelEntries,
      consumption: calculateConsumption(fuelEntries),
      isElectric: vehicle.fuelType === 'electric',
    },
    service,
    alerts: deriveHealthAlerts(records, service, today),
  };
}
