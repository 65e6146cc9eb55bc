import { completeTrip, offerTrip } from '../../dev/client/deliveryFactories';
import { createSamplePhoto } from '../../dev/seed/createSamplePhoto';
import { savePresence } from '../../src/services/delivery/positionWrites';
import { createAcceptedTrip, createPackedOrder } from '../support/deliveryFixtures';
import { fetchServerRecord, fetchServerRecords } from '../support/serverRecords';
import { sendRawCommand } from '../support/testClients';

async function createCollectedTrip() {
  const trip = await createAcceptedTrip();
  const { driver, garage, tripId } = trip;
  await driver.runCommand('confirmPickup', { tripId });
  const { code } = await garage.owner.waitForRecord('deliveryCodes', tripId);
  const submitCode = guess =>
    driver.account.callFunction('confirmDeliveryCode', { tripId, code: guess });
  return { ...trip, code, submitCode };
}

describe('a delivery', () => {
  it('that is confirmed offline moves the order on reconnection', async () => {
    const { driver, tripId, orderId } = await createAcceptedTrip();
    const photoId = await driver.account.files.importFile(createSamplePhoto());
    driver.device.isOnline.setValue(false);

    await driver.account.outbox.submitCommand('confirmPickup', { tripId });
    await driver.account.outbox.submitCommand('confirmDropoff', { tripId, photoId });
    driver.device.isOnline.setValue(true);
    await driver.waitForOutbox();

    const { timeline } = await fetchServerRecord('orders', orderId);
    expect(timeline.slice(-2)).toMatchObject([
      { status: 'out_for_delivery' },
      { status: 'delivered' },
    ]);
  });

  it("is completed by the buyer's code, which ends tracking", async () => {
    const { tripId, orderId, code, submitCode } = await createCollectedTrip();

    await submitCode(code);

    expect(await fetchServerRecord('orders', orderId)).toMatchObject({ status: 'delivered' });
    expect(await fetchServerRecord('tripPositions', tripId)).toMatchObject({ isDeleted: true });
  });

  it('has a code that only the buyer can read', async () => {
    const { garage, tripId } = await createAcceptedTrip();

    expect((await fetchServerRecord('deliveryCodes', tripId)).readScopes).toEqual([
      `owner:${garage.businessId}`,
    ]);
  });

  it('rejects even the right code after five wrong ones', async () => {
    const { code, submitCode } = await createCollectedTrip();
    for (const wrongCode of Array(5).fill(code === '0000' ? '0001' : '0000')) {
      await expect(submitCode(wrongCode)).rejects.toMatchObject({ code: 'delivery_code_invalid' });
    }

    await expect(submitCode(code)).rejects.toMatchObject({ code: 'too_many_guesses' });
  });

  it('that fails returns the order to packed once the parts are back', async () => {
    const { driver, tripId, orderId } = await createCollectedTrip();

    await driver.runCommand('reportFailedDelivery', { tripId, reason: 'Nobody there' });
    await driver.runCommand('confirmReturn', { tripId });

    expect(await fetchServerRecord('orders', orderId)).toMatchObject({
      status: 'packed',
      driverTripId: null,
      driverId: null,
    });
  });
});

describe('a released trip', () => {
  it('is redacted', async () => {
    const { driver, tripId } = await createAcceptedTrip();

    await driver.runCommand('releaseTrip', { tripId });

    expect(await fetchServerRecord('trips', tripId)).toMatchObject({
      status: 'released',
      stops: [],
    });
  });

  it('notifies the driver whom the retailer removed', async () => {
    const { driver, shop, tripId } = await createAcceptedTrip();

    await shop.owner.runCommand('releaseTrip', { tripId });

    const filter = { type: 'trip_withdrawn', actorId: shop.owner.account.id };
    expect(await fetchServerRecords('notifications', filter)).toMatchObject([
      { readScopes: [`user:${driver.account.id}`] },
    ]);
  });

  it('lets the retailer dispatch a new trip', async () => {
    const { driver, shop, tripId, orderId } = await createAcceptedTrip();
    await driver.runCommand('releaseTrip', { tripId });

    const nextTripId = await offerTrip(shop, orderId);
    await driver.account.callFunction('acceptTrip', { tripId: nextTripId });

    expect(await fetchServerRecord('orders', orderId)).toMatchObject({ driverTripId: nextTripId });
  });
});

describe('a settlement', () => {
  it('is created once by two concurrent requests', async () => {
    const { driver, tripId } = await createAcceptedTrip();
    await completeTrip(driver, tripId);

    await Promise.all([1, 2].map(() => sendRawCommand(driver, 'requestSettlement', {})));

    expect(await fetchServerRecords('settlements', { driverId: driver.account.id })).toMatchObject([
      { amount: 2500, tripIds: [tripId] },
    ]);
  });

  it('is created per retailer', async () => {
    const { driver, tripId } = await createAcceptedTrip();
    const { shop, orderId, position } = await createPackedOrder();
    await savePresence(driver.account.connection, driver.vehicleId, position);
    const secondTripId = await offerTrip(shop, orderId, { fee: 1800 });
    await driver.account.callFunction('acceptTrip', { tripId: secondTripId });
    await completeTrip(driver, tripId);
    await completeTrip(driver, secondTripId);

    await driver.runCommand('requestSettlement', {});

    const settlements = await fetchServerRecords('settlements', { driverId: driver.account.id });
    expect(settlements.map(({ amount }) => amount).sort()).toEqual([1800, 2500]);
  });

  it('cannot be marked paid by the driver', async () => {
    const { driver, tripId } = await createAcceptedTrip();
    await completeTrip(driver, tripId);
    await driver.runCommand('requestSettlement', {});
    const { settlementId } = await fetchServerRecord('trips', tripId);

    const result = await sendRawCommand(driver, 'paySettlement', {
      settlementId,
      reference: '123',
    });

    expect(result.rejection).toMatchObject({ code: 'permission_denied' });
  });
});
