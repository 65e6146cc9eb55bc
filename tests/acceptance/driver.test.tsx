import { fireEvent, waitFor } from '@testing-library/react-native';
import { completeTrip, offerTrip } from '../../dev/client/deliveryFactories';
import { waitUntil } from '../../dev/client/waitUntil';
import { MS_PER_HOUR } from '../../domain/time/kigaliTime';
import { PositionPublisher } from '../../src/services/delivery/PositionPublisher';
import {
  createAcceptedTrip,
  createOnlineDriver,
  createPackedOrder,
  createTestDriver,
} from '../support/deliveryFixtures';
import { renderApp, renderApps } from '../support/renderApp';
import { fetchServerRecord } from '../support/serverRecords';
import { createTestAccount } from '../support/testClients';

const REMOTE_POSITION = { lat: -70, lng: 30 };

async function goOnline(app) {
  await app.press("You're offline", 'switch');
  await app.findByText("You're online");
}

async function renderOnlineDriver() {
  const driver = await createTestDriver(REMOTE_POSITION);
  const app = renderApp(driver);
  await goOnline(app);
  await waitUntil(() => driver.device.location.isWatching);
  return { app, driver, driverId: driver.account.id };
}

const waitForWithdrawal = driverId =>
  waitUntil(async () => !(await fetchServerRecord('driverPositions', driverId)), 10_000);

describe('check 8: two drivers accept the same offer', () => {
  it('gives one the trip, and shows the other "Taken"', async () => {
    const { shop, orderId, position } = await createPackedOrder();
    const drivers = [await createTestDriver(position), await createTestDriver(position)];
    const apps = renderApps(drivers);
    await goOnline(apps[0]);
    await goOnline(apps[1]);
    const tripId = await offerTrip(shop, orderId);
    const buttons = [
      await apps[0].findByRole('button', { name: 'Accept' }),
      await apps[1].findByRole('button', { name: 'Accept' }),
    ];
    const callSpies = drivers.map(({ account }) => jest.spyOn(account, 'callFunction'));

    buttons.forEach(button => fireEvent.press(button));
    await Promise.allSettled(callSpies.map(spy => spy.mock.results[0].value));

    const { driverId } = await shop.owner.waitForRecord('trips', tripId, { status: 'accepted' });
    const winnerIndex = drivers.findIndex(driver => driver.account.id === driverId);
    expect(await apps[winnerIndex].findByText('Confirm pick-up')).toBeOnTheScreen();
    expect(await apps[1 - winnerIndex].findByText('Taken')).toBeOnTheScreen();
  });
});

it('opens the vehicle form when a driver without a vehicle goes online', async () => {
  const app = renderApp(await createTestAccount({ roles: ['driver'] }));

  await app.press("You're offline", 'switch');

  expect(await app.findByText('Save vehicle')).toBeOnTheScreen();
});

describe('the location service', () => {
  it('stays off, with the reason, when location is denied', async () => {
    const driver = await createTestDriver(REMOTE_POSITION);
    driver.device.permissions.deniedNames.add('location');
    const app = renderApp(driver);

    await app.press("You're offline", 'switch');

    expect(await app.findByText(/^Location access is off/)).toBeOnTheScreen();
    expect(driver.device.location.isWatching).toBe(false);
  });

  it('starts and stops with the toggle', async () => {
    const { app, driver, driverId } = await renderOnlineDriver();

    await app.press("You're online", 'switch');

    await waitForWithdrawal(driverId);
    expect(driver.device.location.isWatching).toBe(false);
  });

  it('stops at sign-out', async () => {
    const { driver, driverId } = await renderOnlineDriver();

    await driver.session.signOut();

    await waitForWithdrawal(driverId);
    expect(driver.device.location.isWatching).toBe(false);
  });

  it("runs for an offline driver's trip, until it is delivered", async () => {
    const { driver, tripId } = await createAcceptedTrip();
    renderApp(driver);
    await waitUntil(() => driver.device.location.isWatching);

    await completeTrip(driver, tripId);

    await waitFor(() => expect(driver.device.location.isWatching).toBe(false));
  });

  it('drops the positions that are throttled or taken without a network', async () => {
    const { driver, garage, tripId } = await createAcceptedTrip();
    const { location, clock, isOnline } = driver.device;
    const publisher = new PositionPublisher(driver.account);
    const publishLatitude = lat =>
      publisher.publishPosition({ ...location.position, lat }, null, [tripId]);

    await publishLatitude(1);
    await publishLatitude(2);
    clock.offsetMs = 11_000;
    isOnline.setValue(false);
    await publishLatitude(3);
    isOnline.setValue(true);
    await publishLatitude(4);

    const { position } = await garage.owner.waitForRecord('tripPositions', tripId, { version: 3 });
    expect(position.lat).toBe(4);
  });
});

it('counts an offer down correctly on a phone whose clock is an hour fast', async () => {
  const { shop, orderId, position } = await createPackedOrder();
  const driver = await createOnlineDriver(position);
  driver.device.clock.offsetMs = MS_PER_HOUR;
  await driver.restart();
  await driver.waitForDownload();
  const app = renderApp(driver);

  await offerTrip(shop, orderId);

  expect(await app.findByText(/^[45]\ds$/)).toBeOnTheScreen();
});
