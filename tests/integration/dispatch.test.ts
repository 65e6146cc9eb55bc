import { doc, Timestamp, updateDoc } from 'firebase/firestore/lite';
import { offerTrip } from '../../dev/client/deliveryFactories';
import { createVehicleFields } from '../../dev/client/factories';
import { getTripOfferId } from '../../domain/delivery/tripOffer';
import {
  createAcceptedTrip,
  createOfferedOrder,
  createOnlineDriver,
  createPackedOrder,
} from '../support/deliveryFixtures';
import { seedServerRecord } from '../support/rulesActors';
import { runCallable, seedProfile } from '../support/serverActors';
import { adminFirestore, fetchServerRecord, fetchServerRecords } from '../support/serverRecords';

const callAccept = (driver, tripId) => driver.account.callFunction('acceptTrip', { tripId });

async function declineTrip(driver, tripId) {
  const offerId = getTripOfferId(tripId, driver.account.id);
  await driver.waitForRecord('offers', offerId);
  await driver.runCommand('declineOffer', { offerId });
}

async function seedOnlineDriver(position) {
  const id = await seedProfile(['driver']);
  const vehicleId = await seedServerRecord('vehicles', {
    ...createVehicleFields(),
    ownerId: id,
    readScopes: [`user:${id}`],
  });
  return seedServerRecord('driverPositions', { id, vehicleId, ...position });
}

describe('dispatch', () => {
  it('skips a driver who was last heard from over 5 minutes ago', async () => {
    const { shop, orderId, position } = await createPackedOrder();
    const driver = await createOnlineDriver(position);
    await updateDoc(doc(adminFirestore, 'driverPositions', driver.account.id), {
      updatedAt: Timestamp.fromMillis(Date.now() - 301_000),
    });

    await expect(offerTrip(shop, orderId)).rejects.toMatchObject({ code: 'no_drivers_online' });
  });

  it('is denied to the buyer', async () => {
    const { garage, orderId } = await createPackedOrder();

    await expect(offerTrip(garage, orderId)).rejects.toMatchObject({ code: 'permission_denied' });
  });

  it('sends a direct offer to the selected driver alone', async () => {
    const { shop, orderId, position } = await createPackedOrder();
    const { id: driverId } = (await createOnlineDriver(position)).account;
    await createOnlineDriver(position);

    const tripId = await offerTrip(shop, orderId, { driverId });

    expect(await fetchServerRecords('offers', { tripId })).toMatchObject([{ driverId }]);
  });

  it("keeps the buyer's name, phone and exact position out of the offer", async () => {
    const { tripId } = await createOfferedOrder();

    const [offer] = await fetchServerRecords('offers', { tripId });

    expect(JSON.stringify(offer)).not.toMatch(/Gatsata|\+250|\.143/);
  });

  it('ends a broadcast only when its last driver declines', async () => {
    const { shop, orderId, position } = await createPackedOrder();
    const drivers = [await createOnlineDriver(position), await createOnlineDriver(position)];
    const tripId = await offerTrip(shop, orderId);
    const statuses = [];

    for (const driver of drivers) {
      await declineTrip(driver, tripId);
      statuses.push((await fetchServerRecord('trips', tripId)).status);
    }

    expect(statuses).toEqual(['offered', 'declined']);
  });

  it("withdraws the offer when the order leaves with the retailer's courier", async () => {
    const { shop, orderId, driver, tripId } = await createOfferedOrder();

    await shop.owner.runCommand('shipOrder', { orderId });

    await expect(callAccept(driver, tripId)).rejects.toMatchObject({ code: 'offer_expired' });
  });
});

describe('acceptance', () => {
  it('gives the trip to one of 20 racing drivers', async () => {
    const { shop, orderId, position } = await createPackedOrder();
    const driverIds = await Promise.all(
      Array.from({ length: 20 }, () => seedOnlineDriver(position)),
    );
    const tripId = await offerTrip(shop, orderId);

    const outcomes = await Promise.all(
      driverIds.map(driverId =>
        runCallable(driverId, 'acceptTrip', { tripId }).then(
          () => 'accepted',
          error => error.details.code ?? error.message,
        ),
      ),
    );

    expect([...outcomes].sort()).toEqual(['accepted', ...Array(19).fill('trip_taken')]);
    expect(await fetchServerRecord('orders', orderId)).toMatchObject({
      driverId: driverIds[outcomes.indexOf('accepted')],
    });
  });

  it('succeeds again when the winner retries', async () => {
    const { driver, tripId } = await createAcceptedTrip();

    await callAccept(driver, tripId);

    expect(await fetchServerRecord('trips', tripId)).toMatchObject({
      status: 'accepted',
      version: 2,
    });
  });

  it('is rejected at 61 s, before any sweep', async () => {
    const { driver, tripId } = await createOfferedOrder();
    const { offeredAt, expiresAt } = await fetchServerRecord('trips', tripId);
    await updateDoc(doc(adminFirestore, 'trips', tripId), {
      offeredAt: offeredAt - 61_000,
      expiresAt: expiresAt - 61_000,
    });

    await expect(callAccept(driver, tripId)).rejects.toMatchObject({ code: 'offer_expired' });
    expect(await fetchServerRecord('trips', tripId)).toMatchObject({ status: 'offered' });
  });
});
