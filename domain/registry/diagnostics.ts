import { attachScan } from '../obd/attachScan';
import { garageScansCollection, vehicleScansCollection } from '../obd/scan';

export const diagnosticsCollections = {
  vehicleScans: vehicleScansCollection,
  garageScans: garageScansCollection,
};

export type DiagnosticsPersonalCollectionName = 'vehicleScans';

export const diagnosticsCommands = { attachScan };
