import { waitFor } from '@testing-library/react-native';
import { createVehicleFields } from '../../dev/client/factories';
import { renderApp } from '../support/renderApp';
import { createTestAccount, createTestClient } from '../support/testClients';

async function openFuelTab(client) {
  await client.account.outbox.saveRecord('vehicles', createVehicleFields({ odometerKm: 10_000 }));
  const app = renderApp(client);
  await app.press(/Toyota RAV4/);
  await app.press('Fuel', 'radio');
  return app;
}

async function createGuest() {
  const client = createTestClient();
  await client.session.continueAsGuest();
  return client;
}

async function submitFillUp(app, odometerText, litresText = '40') {
  await app.press('Add fill-up');
  await app.fill('Odometer', odometerText);
  await app.fill('Litres', litresText);
  await app.fill('Price per litre', '1,862');
  await app.press('Save fill-up');
}

/** Resolves once the form has closed and the entry is listed. */
async function saveFillUp(app, odometerText, litresText = '40') {
  await submitFillUp(app, odometerText, litresText);
  await app.findByText(new RegExp(`^\\d+ \\w+ · ${odometerText} km$`));
  await waitFor(() => expect(app.queryAllByText('Save fill-up').length).toBe(0));
}

it('check 6: two full tanks, 40 L and 500 km apart, show 8.0 L/100 km', async () => {
  const app = await openFuelTab(await createTestAccount());

  await saveFillUp(app, '10,000');
  await saveFillUp(app, '10,500');

  expect(await app.findByText('Overall average: 8.0 L/100 km.')).toBeOnTheScreen();
});

it('check 7: an odometer lower than the previous one is rejected with a message', async () => {
  const client = await createGuest();
  const app = await openFuelTab(client);
  await saveFillUp(app, '10,500');

  await submitFillUp(app, '9,000');

  expect(
    await app.findByText(/^Must be more than 10,500 km, your \d+ \w+ entry\.$/),
  ).toBeOnTheScreen();
  expect(await client.account.database.queryRecords('fuelEntries')).toHaveLength(1);
});

it('derives the cost from litres with a decimal comma', async () => {
  const app = await openFuelTab(await createGuest());

  await saveFillUp(app, '10,500', '12,5');

  expect(await app.findByText('12.5 L · RWF 23,275')).toBeOnTheScreen();
});

it('corrects the odometer and the next service when a reading is corrected', async () => {
  const app = await openFuelTab(await createGuest());
  await saveFillUp(app, '105,000');

  await app.press(/40 L/);
  await app.fill('Odometer', '10,500');
  await app.press('Save fill-up');
  await app.press('Health', 'radio');

  expect(await app.findByText('RAD 482 K · 10,500 km')).toBeOnTheScreen();
  expect(await app.findByText('Nothing needs attention')).toBeOnTheScreen();
});

it('leaves nothing to send when a guest deletes a vehicle with its fill-ups', async () => {
  const client = await createGuest();
  const app = await openFuelTab(client);
  await saveFillUp(app, '10,500');

  await app.press('Edit vehicle');
  await app.press('Delete vehicle');
  await app.press('Delete');

  expect(await app.findByText('Add your first vehicle')).toBeOnTheScreen();
  expect(client.account.outbox.queue.getEntries()).toEqual([]);
});
