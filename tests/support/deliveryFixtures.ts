import { randomInt } from 'node:crypto';
import { offerTrip } from '../../dev/client/deliveryFactories';
import { addVehicle } from '../../dev/client/factories';
import { runOrder } from '../../dev/client/runOrder';
import { getTripOfferId } from '../../domain/delivery/tripOffer';
import { savePresence } from '../../src/services/delivery/positionWrites';
import { createTestShop } from './createTestShop';
import { createTestAccount, createTestGarage } from './testClients';

/** Tests share a database, so each shop is far from every other test's drivers. */
function createRemotePosition() {
  return { lat: randomInt(5, 60) + 0.1234, lng: randomInt(-170, 170) + 0.1234 };
}

/** Returns a new shop, a garage about 2 km from it, and a packed order for delivery between them. */
export async function createPackedOrder() {
  const position = createRemotePosition();
  const shop = await createTestShop({}, position);
  const garage = await createTestGarage({ ...position, lat: position.lat + 0.02 });
  const orderId = await runOrder(
    {
      buyer: garage.owner,
      garageId: garage.businessId,
      shop,
      fulfilment: 'delivery',
      qtyBySku: { 'BP-0465': 2 },
    },
    'packed',
  );
  return { position, shop, garage, orderId };
}

export async function createTestDriver(position) {
  const driver = await createTestAccount({ name: 'Patrick Mugisha', roles: ['driver'] });
  driver.device.location.setPosition(position);
  return Object.assign(driver, { vehicleId: await addVehicle(driver) });
}

export async function createOnlineDriver(position) {
  const driver = await createTestDriver(position);
  await savePresence(driver.account.connection, driver.vehicleId, position);
  return driver;
}

export async function createOfferedOrder() {
  const order = await createPackedOrder();
  const driver = await createOnlineDriver(order.position);
  const tripId = await offerTrip(order.shop, order.orderId);
  await driver.waitForRecord('offers', getTripOfferId(tripId, driver.account.id));
  return { ...order, driver, tripId };
}

export async function createAcceptedTrip() {
  const trip = await createOfferedOrder();
  await trip.driver.account.callFunction('acceptTrip', { tripId: trip.tripId });
  await trip.shop.owner.waitForRecord('trips', trip.tripId, { status: 'accepted' });
  return trip;
}
