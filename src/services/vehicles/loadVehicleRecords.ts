import type { CollectionName } from '../../../domain/registry/collections';
import type { VehicleRecords } from '../../../domain/vehicles/buildVehicleOverview';
import { VEHICLE_CHILD_COLLECTIONS } from '../../../domain/vehicles/deleteVehicle';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';
import { loadVehicleScans } from '../obd/loadVehicleScans';

/** The collections that loadVehicleRecords reads. */
export const VEHICLE_RECORD_COLLECTIONS: CollectionName[] = [
  'vehicles',
  'jobs',
  'garageScans',
  ...VEHICLE_CHILD_COLLECTIONS,
];

export async function loadVehicleRecords(
  database: LocalDatabase,
  vehicle: Vehicle,
): Promise<VehicleRecords> {
  const query = { where: { vehicleId: vehicle.id } };
  const [fuelEntries, documents, serviceRecords, storedAlerts, jobs, scans] = await Promise.all([
    database.queryRecords('fuelEntries', query),
    database.queryRecords('documents', query),
    database.queryRecords('serviceRecords', query),
    database.queryRecords('healthAlerts', query),
    database.queryRecords('jobs', query),
    loadVehicleScans(database, vehicle.id),
  ]);
  return { vehicle, fuelEntries, documents, serviceRecords, storedAlerts, jobs, scans };
}

/** Newest vehicle first. */
export async function loadAllVehicleRecords(database: LocalDatabase): Promise<VehicleRecords[]> {
  const vehicles = sortDescending(
    await database.queryRecords('vehicles'),
    vehicle => vehicle.createdAt,
  );
  return Promise.all(vehicles.map(vehicle => loadVehicleRecords(database, vehicle)));
}
