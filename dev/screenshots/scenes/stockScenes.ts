import { createCsvFile } from '../../client/stockFactories';
import type { Scene } from '../Scene';

const IMPORT_TEXT = `Stock list, January

Référence;Nom;Quantité;Prix
90915-YZZE1;Oil filter, Toyota;40;5 200
00123;Fan belt;12;RWF 9,000
TR-555;Tie rod end;six;14 000
;Radiator cap;5;3 000
HB-H4;Headlight bulb H4;1,500;1 500`;

export const stockScenes: Scene[] = [
  {
    name: 'stock-list',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Stock'), 'tab');
      await captureScreen('all');
      await phone.press(t('stock.moreActions'));
      await captureScreen('menu');
      await phone.press(t('common.close'));
      await phone.press(/^\W*Brake pad set, front/);
      await captureScreen('part');
      await phone.press(t('stock.adjust'));
      await captureScreen('adjust');
      await phone.press(t('common.close'));
      await phone.press(t('common.back'));
      await phone.press(t('changes.createPart'));
      await phone.press(t('stock.savePart'));
      await captureScreen('form');
    },
  },
  {
    name: 'stock-job',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Jobs'), 'tab');
      await phone.fill(t('jobs.searchPlaceholder'), 'RAB 268 H');
      await phone.press(/Engine misfires/);
      await captureScreen('shortfall');
      await phone.press(t('common.back'));
      await phone.fill(t('jobs.searchPlaceholder'), 'RAC 915 M');
      await phone.press(/Air conditioning/);
      await phone.setFault('offline');
      await phone.press(t('jobs.actions.writeQuote'));
      await phone.press(t('billing.addLine.part'));
      await phone.fill(t('billing.description'), 'filter');
      await captureScreen('suggestions');
      await phone.press(/Oil filter, Toyota/);
      await phone.fill(t('billing.quantity'), '4');
      await phone.press(t('billing.saveLine'));
      await captureScreen('quote-warning');
    },
  },
  {
    name: 'stock-import',
    login: 'retailer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Stock'), 'tab');
      await phone.press(t('stock.moreActions'));
      await phone.press(new RegExp(t('stock.import.title')));
      await phone.pickFile(t('stock.import.chooseFile'), createCsvFile('sku,name,price\nA,Belt,1'));
      await captureScreen('file-error');
      await phone.pickFile(t('stock.import.chooseFile'), createCsvFile(IMPORT_TEXT));
      await captureScreen('preview');
    },
  },
  {
    name: 'marketplace-browse',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Stock'), 'tab');
      await phone.press(t('stock.moreActions'));
      await phone.press(new RegExp(t('marketplace.title')));
      await phone.findText('Remera Auto Parts');
      await captureScreen('retailers');
      await phone.press(/behind the bus park/);
      await phone.findText('Alternator');
      await captureScreen('catalogue');
      await phone.press(t('common.back'));
      await phone.fill(t('marketplace.searchPlaceholder'), 'rav4 brake');
      await phone.findText('Brembo · 43512-42100');
      await captureScreen('search');
      await phone.press(/Brake disc, front/);
      await captureScreen('listing');
      await phone.setFault('offline');
      await phone.press(t('marketplace.addToCart'));
      await phone.fill(t('marketplace.searchPlaceholder'), 'filter');
      await phone.findText(t('marketplace.storedResults'));
      await captureScreen('offline');
      await phone.press(new RegExp(t('orders.purchases')));
      await captureScreen('purchases');
    },
  },
  {
    name: 'marketplace-reorder',
    login: 'owner',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('stock.reorder'));
      await phone.findText(t('marketplace.orderQtyFrom', { qty: 4 }));
      await captureScreen('suppliers');
      await phone.setFault('offline');
      await phone.press(t('marketplace.addAmountToCart', { amount: 88_500 }));
      await captureScreen('carts');
      await phone.press(/Wiper blade/);
      await captureScreen('cart');
      await phone.press(t('orders.sendAmount', { amount: 50_000 }));
      await captureScreen('sent');
    },
  },
  {
    name: 'marketplace-customer',
    login: 'customer',
    async run({ phone, t, captureScreen }) {
      await phone.press(t('common.tabs.Find'), 'tab');
      await phone.press(t('finder.parts'), 'radio');
      await phone.press(t('stock.categories.brakes'), 'checkbox');
      await phone.press(/Brake disc, front/);
      await phone.setFault('offline');
      await phone.press(t('marketplace.addToCart'));
      await captureScreen('category');
      await phone.press(t('marketplace.viewCart', { count: 1, amount: 58_000 }));
      await phone.press(t('orders.fulfilments.delivery'), 'radio');
      await phone.press(t('orders.sendAmount', { amount: 58_000 }));
      await captureScreen('address');
    },
  },
  {
    name: 'retailer',
    login: 'retailer',
    async run({ phone, t, captureScreen }) {
      await captureScreen('home');
      await phone.press(/Kimisagara Motors/);
      await captureScreen('order');
      await phone.press(t('orders.reject'));
      await captureScreen('reject');
      await phone.press(t('common.close'));
      await phone.press(t('common.back'));
      await phone.press(t('orders.report.title'));
      await captureScreen('report');
      await phone.page
        .getByText(t('orders.report.balances'))
        .evaluate(element => element.scrollIntoView());
      await captureScreen('balances');
      await phone.press(t('common.back'));
      await phone.press(t('orders.allOrders'));
      await captureScreen('orders');
      await phone.press(/Gatsata Auto Care/);
      await captureScreen('order-packed');
      await phone.press(t('payments.takePayment'));
      await captureScreen('payment');
      await phone.press(t('common.back'));
      await phone.press(t('common.back'));
      await phone.press(t('common.tabs.Stock'), 'tab');
      await phone.press(t('stock.sale.title'));
      await captureScreen('sale-picker');
      await phone.press(/Battery 60 Ah/);
      await captureScreen('sale');
    },
  },
];
