import type { VehicleRecords } from '../../../domain/vehicles/buildVehicleOverview';
import { VEHICLE_CHILD_COLLECTIONS } from '../../../domain/vehicles/deleteVehicle';
import { Account } from '../account/Account';
import { removeLocalFile } from './removeLocalFile';

/** A guest cannot submit commands, and has no jobs to check. */
async function removeGuestVehicle({ database, outbox }: Account, vehicleId: string): Promise<void> {
  for (const collection of VEHICLE_CHILD_COLLECTIONS) {
    for (const record of await database.queryRecords(collection, { where: { vehicleId } })) {
      await outbox.removeRecord(collection, record.id);
    }
  }
  await outbox.removeRecord('vehicles', vehicleId);
}

/** Deletes a vehicle with its personal records and local files. Jobs and invoices stay. */
export async function removeVehicle(
  account: Account,
  { vehicle, documents }: VehicleRecords,
): Promise<void> {
  if (account.isGuest) {
    await removeGuestVehicle(account, vehicle.id);
  } else {
    await account.outbox.submitCommand('deleteVehicle', { vehicleId: vehicle.id });
  }
  const fileIds = [vehicle.photoId, ...documents.map(document => document.fileId)];
  await Promise.all(
    fileIds.filter(fileId => fileId !== null).map(fileId => removeLocalFile(account, fileId)),
  );
}
