import { createFuelEntryFields } from '../../dev/client/vehicleFactories';
import { createJobRecords, CUSTOMER, OWNER } from '../../tests/support/jobFixtures';
import { createRecord } from '../records/recordWrites';

const input = { vehicleId: 'vehicle' };

it('is rejected during an open job', async () => {
  const records = await createJobRecords('ready');

  await expect(records.runCommand(CUSTOMER, 'deleteVehicle', input)).rejects.toMatchObject({
    code: 'vehicle_has_open_job',
  });
});

it("is rejected for another user's vehicle", async () => {
  const records = await createJobRecords('completed');

  await expect(records.runCommand(OWNER, 'deleteVehicle', input)).rejects.toMatchObject({
    code: 'record_not_found',
  });
});

it("deletes the vehicle's own records, and keeps its jobs", async () => {
  const records = await createJobRecords('completed');
  records.applyWrites([
    createRecord('fuelEntries', { ...createFuelEntryFields(), readScopes: CUSTOMER.readScopes }),
  ]);

  await records.runCommand(CUSTOMER, 'deleteVehicle', input);

  expect(records.findRecords('vehicles')).toEqual([]);
  expect(records.findRecords('fuelEntries')).toEqual([]);
  expect(records.findRecords('jobs')).toHaveLength(1);
});
