import type { LineItem } from '../../domain/billing/pricing';
import type { CallableInput } from '../../domain/registry/callables';
import { VEHICLE_DEFAULTS } from '../../domain/vehicles/vehicle';
import type { PersonalFields } from '../../src/services/outbox/Outbox';
import { createId } from '../../src/utils/createId';
import { HeadlessClient } from './HeadlessClient';

export function createLineItem(overrides: Partial<LineItem> = {}): LineItem {
  return {
    id: createId(),
    kind: 'labour',
    description: 'Replace front pads',
    partId: null,
    qty: 1,
    unitPrice: 10_000,
    currency: 'RWF',
    ...overrides,
  };
}

export function createPartLine(description: string, qty: number, unitPrice: number): LineItem {
  return createLineItem({ kind: 'part', description, qty, unitPrice });
}

export function createVehicleFields(
  overrides: Partial<PersonalFields<'vehicles'>> = {},
): PersonalFields<'vehicles'> {
  return {
    ...VEHICLE_DEFAULTS,
    id: createId(),
    type: 'car',
    make: 'Toyota',
    model: 'RAV4',
    year: 2014,
    plate: 'RAD 482 K',
    vin: null,
    odometerKm: 128_450,
    fuelType: 'petrol',
    photoId: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** Saves a vehicle through the client, and returns its id. */
export async function addVehicle(
  client: HeadlessClient,
  overrides: Partial<PersonalFields<'vehicles'>> = {},
): Promise<string> {
  const fields = createVehicleFields(overrides);
  await client.saveRecord('vehicles', fields);
  return fields.id;
}

/** Creates a business through the client, and returns its id. */
export async function addBusiness(
  client: HeadlessClient,
  overrides: Partial<CallableInput<'createBusiness'>> = {},
): Promise<string> {
  const { businessId } = await client.account.callFunction('createBusiness', {
    kind: 'garage',
    name: 'Gatsata Auto Care',
    phone: '+250788000100',
    landmark: 'Gatsata, opposite the market',
    lat: -1.9231,
    lng: 30.0486,
    services: ['servicing', 'brakes', 'engine', 'tyres'],
    ...overrides,
  });
  if (client.device.isOnline.getValue()) {
    await client.waitForDownload();
  }
  return businessId;
}
