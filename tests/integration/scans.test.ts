import { addVehicle } from '../../dev/client/factories';
import { createWalkInInput } from '../../dev/client/garageFactories';
import { loadVehicleScans } from '../../src/services/obd/loadVehicleScans';
import { createId } from '../../src/utils/createId';
import { MANUAL_SCAN_FIELDS } from '../support/scanFixtures';
import { fetchServerRecords } from '../support/serverRecords';
import {
  createTestAccount,
  createTestGarage,
  createTestRepair,
  sendRawCommand,
} from '../support/testClients';

it("rejects a scan that the job's customer attaches", async () => {
  const { customer, jobId } = await createTestRepair('requested');

  const { rejection } = await sendRawCommand(customer, 'attachScan', {
    ...MANUAL_SCAN_FIELDS,
    scanId: createId(),
    jobId,
  });

  expect(rejection.code).toBe('permission_denied');
});

it('gives a walk-in the scans of the vehicle that they claim', async () => {
  const { owner, businessId } = await createTestGarage();
  const customer = await createTestAccount();
  const walkIn = createWalkInInput(businessId);
  await owner.runCommand('createWalkInJob', walkIn);
  await owner.runCommand('attachScan', {
    ...MANUAL_SCAN_FIELDS,
    scanId: createId(),
    jobId: walkIn.jobId,
  });
  const { code } = await owner.account.callFunction('createClaimCode', {
    garageVehicleId: walkIn.vehicle.id,
  });

  const { vehicleId } = await customer.account.callFunction('claimVehicle', {
    code,
    details: { year: 1998, fuelType: 'petrol' },
  });

  expect(await loadVehicleScans(customer.account.database, vehicleId)).toMatchObject([
    { businessId, customerId: customer.account.id },
  ]);
});

it("deletes an owner's scans with the vehicle", async () => {
  const customer = await createTestAccount();
  const vehicleId = await addVehicle(customer);
  const id = createId();
  await customer.saveRecord('vehicleScans', { ...MANUAL_SCAN_FIELDS, id, vehicleId, at: 1 });

  await customer.runCommand('deleteVehicle', { vehicleId });

  expect(await fetchServerRecords('vehicleScans', { vehicleId })).toEqual([]);
});
