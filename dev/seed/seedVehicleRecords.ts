import { HeadlessClient } from '../client/HeadlessClient';
import {
  createAlertFields,
  createDocumentFields,
  createServiceRecordFields,
  getRelativeDate,
} from '../client/vehicleFactories';
import { createRandom } from '../generators/createRandom';
import { generateFuelEntries } from '../generators/generateFuelEntries';
import { createSamplePdf } from './createSamplePdf';
import type { SeedContext } from './SeedContext';

async function seedCarRecords(customer: HeadlessClient, vehicleId: string): Promise<void> {
  const fuelEntries = generateFuelEntries({
    vehicleId,
    entryCount: 16,
    daysBetweenEntries: 12,
    distanceBetweenEntriesKm: 480,
    lastOdometerKm: 128_450,
    litresPer100Km: 8.5,
    getRandom: createRandom(1862),
  });
  for (const entry of fuelEntries) {
    await customer.saveRecord('fuelEntries', entry);
  }

  for (const [type, expiresOn] of [
    ['insurance', getRelativeDate(7)],
    ['inspection', getRelativeDate(214)],
    ['registration', null],
  ] as const) {
    const fileId = await customer.account.files.importFile(await createSamplePdf(`Sample ${type}`));
    await customer.saveRecord(
      'documents',
      createDocumentFields({ vehicleId, type, expiresOn, fileId }),
    );
  }

  await customer.saveRecord(
    'serviceRecords',
    createServiceRecordFields({
      vehicleId,
      date: getRelativeDate(-42),
      description: 'Two new front tyres',
      providerName: 'Nyabugogo tyre shop',
      odometerKm: 126_800,
      cost: 190_000,
      countsAsService: false,
    }),
  );
}

async function seedMotorcycleRecords(driver: HeadlessClient, vehicleId: string): Promise<void> {
  const fuelEntries = generateFuelEntries({
    vehicleId,
    entryCount: 10,
    daysBetweenEntries: 1,
    distanceBetweenEntriesKm: 140,
    lastOdometerKm: 44_880,
    litresPer100Km: 2.4,
    getRandom: createRandom(614),
  });
  for (const entry of fuelEntries) {
    await driver.saveRecord('fuelEntries', { ...entry, fullTank: false });
  }
  await driver.saveRecord(
    'healthAlerts',
    createAlertFields({ vehicleId, description: 'The rear brake feels soft' }),
  );
}

export async function seedVehicleRecords(
  { clients }: SeedContext,
  vehicleIds: { rav4: string; motorcycle: string },
): Promise<void> {
  await Promise.all([
    seedCarRecords(clients.customer, vehicleIds.rav4),
    seedMotorcycleRecords(clients.driver, vehicleIds.motorcycle),
  ]);
}
