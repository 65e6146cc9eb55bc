import { runOrder } from '../../dev/client/runOrder';
import { waitUntil } from '../../dev/client/waitUntil';
import { KIGALI_CENTER } from '../../src/constants/kigaliCenter';
import { createI18n } from '../../src/i18n/createI18n';
import { createTestShop } from '../support/createTestShop';
import { createTestDriver } from '../support/deliveryFixtures';
import { openPreviewPhone } from '../support/openPreviewPhone';
import { createTestGarage } from '../support/testClients';

it('takes an order from packed to delivered to settled across three tabs', async () => {
  const [shop, garage] = [await createTestShop(), await createTestGarage()];
  const driver = await createTestDriver(KIGALI_CENTER);
  await runOrder(
    {
      buyer: garage.owner,
      garageId: garage.businessId,
      shop,
      fulfilment: 'delivery',
      qtyBySku: { 'BP-0465': 2 },
    },
    'packed',
  );
  const [shopPhone, buyerPhone, driverPhone] = await Promise.all(
    [shop.owner, garage.owner, driver].map(openPreviewPhone),
  );

  await driverPhone.press("You're offline", 'switch');
  await driverPhone.findText("You're online");
  await shopPhone.press('Orders', 'tab');
  await shopPhone.press(/Gatsata Auto Care/);
  await shopPhone.press('Find a driver');
  await shopPhone.fill("Driver's fee", '2,500');
  await shopPhone.press('Send offer');
  await driverPhone.press('Accept');
  await driverPhone.press('Confirm pick-up');

  await buyerPhone.press(/Nyabugogo Spares/);
  const marker = buyerPhone.page.getByText('P', { exact: true });
  const initialBox = await marker.boundingBox();
  await driverPhone.page.evaluate('window.previewControls.setRiding(true)');
  await waitUntil(async () => Math.abs((await marker.boundingBox()).y - initialBox.y) > 3);

  await driverPhone.press('Confirm drop-off');
  await driverPhone.fill('Delivery code', await buyerPhone.findText(/^\d{4}$/));
  await driverPhone.press('Complete delivery');
  await driverPhone.press('Done');
  await driverPhone.press('Earnings', 'tab');
  await driverPhone.press('Request settlement');

  await shopPhone.press('Back');
  await shopPhone.press('Settlements');
  await shopPhone.press(/Patrick Mugisha/);
  await shopPhone.fill(createI18n('en').t('payments.referenceLabels.mobile_money'), '18273645091');
  await shopPhone.press('Mark as paid');

  await driverPhone.press(/RWF.2,500.*Paid/);
  expect(await driverPhone.findText('18273645091')).toBe('18273645091');
}, 180_000);
