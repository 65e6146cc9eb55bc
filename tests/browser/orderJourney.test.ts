import { addPart } from '../../dev/client/stockFactories';
import { createId } from '../../src/utils/createId';
import { createTestShop } from '../support/createTestShop';
import { openPreviewPhone } from '../support/openPreviewPhone';
import { createTestGarage } from '../support/testClients';

it('takes an order from low stock to received across two tabs', async () => {
  const sku = createId();
  const shop = await createTestShop({ sku });
  const garage = await createTestGarage();
  await addPart(garage, { sku, qty: 1, reorderLevel: 2, price: 7000 });
  const [garagePhone, shopPhone] = await Promise.all(
    [garage.owner, shop.owner].map(openPreviewPhone),
  );

  await garagePhone.press('Reorder');
  await garagePhone.press(/^Add to cart/);
  await garagePhone.press(/^Send order/);
  await shopPhone.press(/Gatsata Auto Care/);
  await shopPhone.press('Accept order');
  await shopPhone.press('Mark packed');
  await garagePhone.press('I have the parts');
  await shopPhone.findText('Parts handed over');
  await garagePhone.press('Back');
  await garagePhone.press('Stock', 'tab');

  expect(await garagePhone.findText(/worth RWF.28,000/)).toMatch(/^1 part/);
});
