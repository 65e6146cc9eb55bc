import type { Scene } from '../Scene';
import { scrollToText } from './scrollToText';

export const stockStateScenes: Scene[] = [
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
