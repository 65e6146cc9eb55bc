import { waitFor } from '@testing-library/react-native';
import { addVehicle } from '../../dev/client/factories';
import { renderApp, renderApps } from '../support/renderApp';
import { fetchServerRecords } from '../support/serverRecords';
import { createTestAccount, createTestRepair } from '../support/testClients';

async function startScan(app, adapterName) {
  await app.press('Start scan');
  await app.press(adapterName);
}

async function openOwnScan(vehicleFields = {}) {
  const customer = await createTestAccount();
  const vehicleId = await addVehicle(customer, vehicleFields);
  customer.device.bluetooth.latencyMs = 0;
  const app = renderApp(customer);
  await app.press('OBD scan');
  return { app, customer, vehicleId };
}

it('check 9: a scan lists P0133 for the response 43 01 33 00 00 00 00', async () => {
  const { app } = await openOwnScan();

  await startScan(app, /Legacy car/);

  expect(await app.findByText('P0133')).toBeOnTheScreen();
  expect(app.getByText('Oxygen sensor responds slowly')).toBeOnTheScreen();
});

describe("an owner's completed scan", () => {
  let app;
  let customer;

  beforeEach(async () => {
    ({ app, customer } = await openOwnScan({ vin: 'JTMBD33V905099999' }));
    await startScan(app, /CAN car/);
    await app.findByText('4 fault codes');
  });

  it('points out a different VIN', () => {
    expect(app.getByText('Is this the right vehicle?')).toBeOnTheScreen();
  });

  it('does not offer to clear codes', () => {
    expect(app.queryByText('Clear codes')).toBeNull();
  });

  it('disconnects when the screen is left', async () => {
    await app.press('Back');
    await app.press('Discard');

    await waitFor(() => expect(customer.device.bluetooth.streams[0].isOpen.getValue()).toBe(false));
  });
});

it('raises an alert from a code entered offline with Bluetooth denied', async () => {
  const { app, customer } = await openOwnScan();
  customer.device.permissions.deniedNames.add('bluetooth');
  customer.device.isOnline.setValue(false);
  await app.press('Start scan');
  await app.findByText('Bluetooth access is not allowed');

  await app.press('Enter a code by hand');
  await app.fill('Fault code', 'p 0171');
  await app.press('Add code');
  await app.press('Save scan');
  await app.press('Save');
  await app.press('Done');

  expect(await app.findByText('P0171 · Mixture too lean')).toBeOnTheScreen();
});

it('stores the alert when the owner requests service from a code', async () => {
  const { app, customer, vehicleId } = await openOwnScan();
  await startScan(app, /Legacy car/);
  await app.press('Save scan');
  await app.press('Save');

  await app.press('Request service');
  await waitFor(() => expect(app.queryByText('1 fault code')).toBeNull());
  await customer.waitForOutbox();

  expect(await fetchServerRecords('healthAlerts', { vehicleId })).toMatchObject([
    { code: 'P0133' },
  ]);
});

it("keeps a scan in the customer's history when the garage clears its codes", async () => {
  const { owner, customer } = await createTestRepair('requested');
  owner.device.bluetooth.latencyMs = 0;
  const [garageApp, customerApp] = renderApps([owner, customer]);
  await garageApp.press('OBD scan');
  await garageApp.findByText('Which vehicle?');
  await garageApp.press(/Front brake pads/);
  await startScan(garageApp, /Legacy car/);

  await garageApp.press('Clear codes');
  await garageApp.fill('Odometer', '130 000');
  await garageApp.press('Save, then clear codes');
  await customerApp.press('Documents');
  await customerApp.press('History', 'radio');

  expect(await garageApp.findByText('No fault codes')).toBeOnTheScreen();
  expect(await customerApp.findByText('OBD scan · 1 fault code')).toBeOnTheScreen();
});
