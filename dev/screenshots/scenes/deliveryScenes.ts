import { KIGALI_CENTER } from '../../../src/constants/kigaliCenter';
import {
  deletePresence,
  savePresence,
  saveTripPosition,
} from '../../../src/services/delivery/positionWrites';
import { offerTrip } from '../../client/deliveryFactories';
import { HeadlessClient } from '../../client/HeadlessClient';
import { waitUntil } from '../../client/waitUntil';
import { TEST_LOGINS } from '../../seed/testLogins';
import type { Scene } from '../Scene';
import { scrollToText } from './scrollToText';

const DRIVER_MARKER_LABEL = TEST_LOGINS.driver.name.charAt(0);

type DeliveryClients = Record<'driver' | 'retailer', HeadlessClient>;

/**
 * Runs a scene on the seeded packed order, beside headless phones of the driver and the retailer.
 * Afterwards it closes the scene's trip, so the order is packed and unassigned again.
 */
async function withPackedOrder(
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

async function acceptAndReportPosition({ account }: HeadlessClient, tripId: string): Promise<void> {
  await account.callFunction('acceptTrip', { tripId });
  await saveTripPosition(account.connection, tripId, KIGALI_CENTER);
}

export const deliveryScenes: Scene[] = [
  {
    name: 'delivery-dispatch',
    login: 'retailer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Orders'), 'tab');
      await phone.press(
        new RegExp(
          `Gatsata.*${t('orders.statuses.packed')}|${t('orders.statuses.packed')}.*Gatsata`,
        ),
      );
      await captureScreen('packed');
      await phone.press(new RegExp(`${t('delivery.findDriver')}|${t('delivery.offerAgain')}`));
      await phone.findText(t('delivery.noDriversTitle'));
      await captureScreen('nobody-online');
      await phone.press(t('common.back'));

      await withPackedOrder(async ({ driver }) => {
        await phone.press(new RegExp(`${t('delivery.findDriver')}|${t('delivery.offerAgain')}`));
        await phone.findText(TEST_LOGINS.driver.name);
        await captureScreen('form');
        await phone.press(t('delivery.sendOffer'));
        await phone.findText(t('delivery.waitingForDriver'));
        await captureScreen('waiting');
        const { tripId } = await waitUntil(
          async () =>
            (await driver.account.database.queryRecords('offers', { view: 'unanswered' }))[0],
        );
        await acceptAndReportPosition(driver, tripId);
        await phone.findText(DRIVER_MARKER_LABEL);
        await captureScreen('taken');
      });
    },
  },
  {
    name: 'delivery-trip',
    login: 'driver',
    run: ({ phone, t, captureScreen }) =>
      withPackedOrder(async (_clients, offerOrder) => {
        await phone.setFault('location');
        await phone.press(t('delivery.offline'), 'switch');
        await captureScreen('location-denied');
        await phone.setFault('location', false);
        await phone.press(t('delivery.offline'), 'switch');
        await phone.findText(t('delivery.online'));
        await offerOrder();
        await phone.findText(t('delivery.accept'));
        await captureScreen('offer');
        await phone.press(t('delivery.accept'));
        await phone.findText(t('delivery.confirmations.pickup'));
        await captureScreen('route');
        await phone.press(t('common.back'));
        await captureScreen('home');
        await phone.press(t('delivery.openTrip'));
        await phone.setFault('offline');
        await phone.press(t('delivery.confirmations.pickup'));
        await phone.press(t('delivery.confirmations.dropoff'));
        await captureScreen('proof');
        await phone.press(t('common.close'));
        await phone.press(t('delivery.cannotDeliver'));
        await phone.press(t('delivery.failureReasons.noAnswer'), 'radio');
        await captureScreen('undeliverable');
        await phone.press(t('changes.reportFailedDelivery'));
        await captureScreen('return');
      }),
  },
  {
    name: 'delivery-tracking',
    login: 'owner',
    run: ({ phone, captureScreen }) =>
      withPackedOrder(async ({ driver }, offerOrder) => {
        await acceptAndReportPosition(driver, await offerOrder());
        await phone.press(/Nyabugogo Spares/);
        await phone.findText(DRIVER_MARKER_LABEL);
        await captureScreen('buyer');
      }),
  },
  {
    name: 'delivery-earnings',
    login: 'driver',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Earnings'), 'tab');
      await captureScreen('week');
      await phone.press(t('reports.units.month'), 'radio');
      await captureScreen('month');
      await scrollToText(phone, t('earnings.settlements'));
      await captureScreen('trips');
    },
  },
  {
    name: 'delivery-settlements',
    login: 'retailer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Orders'), 'tab');
      await phone.press(t('earnings.settlements'));
      await captureScreen('list');
      await phone.press(/Patrick Mugisha/);
      await captureScreen('payment');
    },
  },
];
