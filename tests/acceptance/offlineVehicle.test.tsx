import { waitUntil } from '../../dev/client/waitUntil';
import { renderApp } from '../support/renderApp';
import { fetchServerRecords } from '../support/serverRecords';
import { createTestAccount, createTestClient, createTestLogin } from '../support/testClients';

async function enterVehicle(app) {
  await app.press('Add vehicle');
  await app.fill('Make', 'Toyota');
  await app.fill('Model', 'Vitz');
  await app.fill('Number plate', 'rab123a');
  await app.fill('Year', '2012');
  await app.fill('Odometer', '84 200');
  await app.press('Save vehicle');
  await app.press('Vehicles', 'tab');
  await app.findByText('Toyota Vitz');
}

async function waitForServerVehicle(client) {
  return waitUntil(
    async () => (await fetchServerRecords('vehicles', { ownerId: client.account.id }))[0],
  );
}

describe('check 1: a vehicle added offline is listed, and reaches the server', () => {
  it('for a signed-in customer who reconnects', async () => {
    const customer = await createTestAccount();
    customer.device.isOnline.setValue(false);
    await enterVehicle(renderApp(customer));

    customer.device.isOnline.setValue(true);

    expect(await waitForServerVehicle(customer)).toMatchObject({
      plate: 'RAB 123 A',
      odometerKm: 84_200,
    });
  });

  it('for a guest on a fresh install who then signs up', async () => {
    const client = createTestClient();
    const login = createTestLogin();
    client.device.isOnline.setValue(false);
    const app = renderApp(client);
    await app.press('Continue without an account');
    await enterVehicle(app);

    client.device.isOnline.setValue(true);
    await app.press('Home', 'tab');
    await app.press('Sign in');
    await app.press('Create an account');
    await app.fill('Email', login.email);
    await app.fill('Password', login.password);
    await app.press('Continue');
    await app.fill('Full name', login.name);
    await app.fill('Phone number', '0788 000 001');
    await app.press('Customer', 'checkbox');
    await app.press('I agree to the privacy notice', 'checkbox');
    await app.press('Start using Dukanike');

    expect(await waitForServerVehicle(client)).toMatchObject({
      plate: 'RAB 123 A',
      odometerKm: 84_200,
    });
  });
});
