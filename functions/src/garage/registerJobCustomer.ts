import { garageVehicleDetailsSchema } from '../../../domain/customers/garageVehicle';
import { updateRecord, upsertRecord } from '../../../domain/records/recordWrites';
import { getStaffScope } from '../../../domain/records/scopes';
import { getDatabase } from '../database/getDatabase';
import { defineEffect } from '../effects/defineEffect';

/** Adds a customer who requests service in the app to the garage's records, for their next visit. */
export const registerJobCustomer = defineEffect('jobs', async ({ before, after: job }, context) => {
  if (before || job.garageVehicleId) {
    return [];
  }
  const { businessId } = job;
  const vehicle = await context.getRecord('vehicles', job.vehicleId);
  const linkedVehicles = await context.findRecords('garageVehicles', {
    businessId,
    accountId: vehicle.ownerId,
  });
  const linkedVehicle =
    linkedVehicles.find(({ accountVehicleId }) => accountVehicleId === vehicle.id) ?? null;
  const linkedCustomer = linkedVehicles[0]
    ? await context.getRecord(
        'garageCustomers',
        (linkedVehicle ?? linkedVehicles[0]).garageCustomerId,
      )
    : null;

  const ownership = { businessId, readScopes: [getStaffScope(businessId)] };
  const customerWrite = upsertRecord('garageCustomers', linkedCustomer, {
    ...ownership,
    id: linkedCustomer?.id ?? getDatabase().collection('garageCustomers').doc().id,
    name: job.customerName,
    phone: job.customerPhone,
    tin: linkedCustomer?.tin ?? null,
  });
  const vehicleWrite = upsertRecord('garageVehicles', linkedVehicle, {
    ...garageVehicleDetailsSchema.parse(vehicle),
    ...ownership,
    id: linkedVehicle?.id ?? getDatabase().collection('garageVehicles').doc().id,
    garageCustomerId: customerWrite.record.id,
    accountId: vehicle.ownerId,
    accountVehicleId: vehicle.id,
  });
  return [
    customerWrite,
    vehicleWrite,
    updateRecord('jobs', job, { garageVehicleId: vehicleWrite.record.id }),
  ];
});
