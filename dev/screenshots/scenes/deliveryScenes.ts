import { KIGALI_CENTER } from '../../../src/constants/kigaliCenter';
import { saveTripPosition } from '../../../src/services/delivery/positionWrites';
import { HeadlessClient } from '../../client/HeadlessClient';
import { waitUntil } from '../../client/waitUntil';
import { TEST_LOGINS } from '../../seed/testLogins';
import type { Scene } from '../Scene';
import { earningsScenes } from './earningsScenes';
import { withPackedOrder } from './withPackedOrder';

const DRIVER_MARKER_LABEL = TEST_LOGINS.driver.name.charAt(0);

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
        await captureScreen('waiting');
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
        await phone.press(t('delivery.proofs.code'), 'radio');
        await captureScreen('code-offline');
        await phone.press(t('common.close'));
        await phone.press(t('delivery.cannotDeliver'));
        await phone.press(t('delivery.failureReasons.refused'), 'radio');
        await captureScreen('undeliverable');
        await phone.press(t('changes.reportFailedDelivery'));
        await captureScreen('return');
        await phone.press(t('delivery.confirmations.return'));
        await captureScreen('finished');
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
  ...earningsScenes,
];
