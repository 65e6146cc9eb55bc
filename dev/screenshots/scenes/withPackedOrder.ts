import { KIGALI_CENTER } from '../../../src/constants/kigaliCenter';
import { deletePresence, savePresence } from '../../../src/services/delivery/positionWrites';
import { offerTrip } from '../../client/deliveryFactories';
import { HeadlessClient } from '../../client/HeadlessClient';
import { TEST_LOGINS } from '../../seed/testLogins';

type DeliveryClients = Record<'driver' | 'retailer', HeadlessClient>;

/**
 * Runs a scene on the seeded packed order, beside headless phones of the driver and the retailer.
 * Afterwards it closes the scene's trip, so the order is packed and unassigned again.
 */
export async function withPackedOrder(
  runScene: (clients: DeliveryClients, offerOrder: () => Promise<string>) => Promise<void>,
): Promise<void> {
  const clients = { driver: new HeadlessClient(), retailer: new HeadlessClient() };
  const { driver, retailer } = clients;
  await driver.signIn(TEST_LOGINS.driver);
  await retailer.signIn(TEST_LOGINS.retailer);
  const { connection, database } = driver.account;
  const [order] = await retailer.account.database.queryRecords('orders', {
    where: { status: 'packed' },
  });
  const [vehicle] = await database.queryRecords('vehicles');
  const shop = { owner: retailer, businessId: order!.retailerId };

  try {
    await savePresence(connection, vehicle!.id, KIGALI_CENTER);
    await runScene(clients, () =>
      offerTrip(shop, order!.id, { note: 'One heavy box. Bring straps.' }),
    );
  } finally {
    for (const { id } of await database.queryRecords('offers', { view: 'unanswered' })) {
      await driver.runCommand('declineOffer', { offerId: id });
    }
    for (const { id } of await database.queryRecords('trips', { view: 'active' })) {
      await driver.runCommand('releaseTrip', { tripId: id });
    }
    await deletePresence(connection);
    await Promise.all([driver.close(), retailer.close()]);
  }
}
