import { createId } from '../../../src/utils/createId';
import { addVehicle } from '../../client/factories';
import { HeadlessClient } from '../../client/HeadlessClient';
import { runOrder } from '../../client/runOrder';
import { runRepair } from '../../client/runRepair';
import { addPart } from '../../client/stockFactories';
import { TEST_LOGINS } from '../../seed/testLogins';
import type { Scene } from '../Scene';
import { createSceneBusiness } from './createSceneBusiness';
import { scrollToText } from './scrollToText';

export const stockStateScenes: Scene[] = [
  {
    name: 'stock-delivered',
    async run({ phone, t, captureScreen }) {
      const garage = await createSceneBusiness('garage', 'Gihundwe Motors');
      const shop = await createSceneBusiness('retailer', 'Gihundwe Spares');
      await addPart(shop, { name: 'Front pads, Akebono', isListed: true });
      const customer = new HeadlessClient();
      await customer.signUp({ ...TEST_LOGINS.customer, email: `${createId()}@dukanike.test` });
      const { jobId } = await runRepair(
        { ...garage, customer, vehicleId: await addVehicle(customer) },
        'approved',
      );
      await runOrder(
        {
          buyer: garage.owner,
          garageId: garage.businessId,
          shop,
          jobId,
          qtyBySku: { 'BP-0465': 2 },
        },
        'delivered',
      );
      await Promise.all([customer, garage.owner, shop.owner].map(client => client.close()));

      await phone.signIn(garage.login);
      await phone.press(/Front brake pads/);
      await phone.findText(t('stock.deliveredForJob'));
      await captureScreen('job');
    },
  },
  {
    name: 'marketplace-states',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await phone.setFault('offline');
      await phone.press(t('business.buyParts'));
      await captureScreen('needs-network');
      await phone.setFault('offline', false);
      await phone.findText('Remera Auto Parts');
      await phone.waitForSync();
      await phone.fill(t('marketplace.searchPlaceholder'), 'zzz');
      await phone.findText(t('common.noResultsTitle'));
      await captureScreen('no-result');
      await phone.page.route(
        /:runQuery/,
        async route => {
          await captureScreen('loading');
          await route.fulfill({ status: 503, json: {} });
        },
        { times: 1 },
      );
      await phone.fill(t('marketplace.searchPlaceholder'), 'clutch');
      await phone.findText(t('common.retry'));
      await captureScreen('error');
    },
  },
  {
    name: 'stock-states',
    login: 'retailer',
    async run({ phone, t, captureScreen }) {
      await phone.setFault('offline');
      await phone.pressEach(t('orders.report.title'), /Clutch kit/, t('changes.updatePart'));
      await phone.fill(t('stock.fields.sku'), 'BAT-60AH');
      await phone.press(t('stock.savePart'));
      await captureScreen('sku-in-use');
      await phone.fill(t('stock.fields.sku'), 'CK-HIACE-3L');
      await scrollToText(phone, t('stock.moreDetails'));
      await captureScreen('editor-details');
      await phone.press(t('stock.savePart'));
      await captureScreen('pending');
      await phone.press(t('changes.archivePart'));
      await phone.findText(t('stock.removeMessage'));
      await captureScreen('remove');
      await phone.pressEach(t('changes.archivePart'), /Clutch kit/);
      await phone.findText(t('common.unavailableTitle'));
      await captureScreen('unavailable');
      await phone.pressEach(t('common.back'), t('common.back'));
      await phone.press(t('common.tabs.Stock'), 'tab');
      await phone.fill(t('stock.searchPlaceholder'), 'zzz');
      await captureScreen('no-result');
    },
  },
];
