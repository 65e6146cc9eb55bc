import { requestService } from '../vehicles/requestService';
import { vehiclesCollection } from '../vehicles/vehicle';

export const vehicleCollections = {
  vehicles: vehiclesCollection,
};

/** Collections that their owner writes directly. Each has a match block in firestore.rules. */
export type PersonalCollectionName = 'vehicles';

export const vehicleCommands = { requestService };

export type VehicleErrorCode = 'garage_unavailable';
