import { BackHandler, Platform } from 'react-native';
import { addVehicle } from '../../dev/client/factories';
import { createId } from '../../src/utils/createId';
import { renderApp } from '../support/renderApp';
import { fetchServerRecords } from '../support/serverRecords';
import { createTestAccount, createTestGarage } from '../support/testClients';

/** Returns the function that calls the latest handler, as Android does. Call it before rendering. */
function simulateAndroidBackButton() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const subscriptionSpy = jest.spyOn(BackHandler, 'addEventListener');
  return () => subscriptionSpy.mock.lastCall[1]();
}

afterEach(() => jest.restoreAllMocks());

it('turns a reported problem into a request, to a garage found by an old town name', async () => {
  const customer = await createTestAccount();
  const vehicleId = await addVehicle(customer);
  const garageName = `Garage ${createId()}`;
  const { businessId } = await createTestGarage({ name: garageName, lat: -2.6, lng: 29.74 });
  customer.device.permissions.deniedNames.add('location');
  const app = renderApp(customer);
  await app.press('Documents');
  await app.press('Health', 'radio');
  await app.press('Report a problem');
  await app.fill('What needs attention?', 'The engine overheats');
  await app.press('Save');

  await app.press('Request service');
  await app.fill('Town or district', 'Butare');
  await app.press(/Huye/);
  await app.press('Search garages');
  await app.fill('Garage name or area', garageName);
  await app.findByText(garageName);
  await app.press('Request service');
  await app.press('Send request');
  await app.findByText('Requested');
  await app.press('Back');

  expect(await app.findByText('View job')).toBeOnTheScreen();
  await customer.waitForOutbox();
  expect(await fetchServerRecords('jobs', { businessId })).toMatchObject([
    { vehicleId, description: 'The engine overheats' },
  ]);
});

it("closes the town list with Android's back button, and stays on Find", async () => {
  const pressBackButton = simulateAndroidBackButton();
  const app = renderApp(await createTestAccount());
  await app.press('Find', 'tab');
  await app.press('Choose a town');
  await app.findByLabelText('Town or district');

  pressBackButton();

  expect(await app.findByText('Near you')).toBeOnTheScreen();
});
