import { packNewOrder } from '../steps/deliverySteps';
import { expectVisibleText } from '../steps/expectVisibleText';
import { PART_NAME } from '../steps/setupSteps';

/** Starts with the owner on Home, and the retailer anywhere. */
export function defineManagementTests(day, it) {
  const { t, phones } = day;

  it('restocks a low part through an order that the garage collects', async () => {
    await phones.retailer.restartApp();
    await phones.owner.pressEach(
      t('stock.reorder'),
      t('marketplace.addAmountToCart', { amount: 5000 }),
      t('orders.sendAmount', { amount: 5000 }),
    );
    await packNewOrder(day);

    await phones.owner.pressEach(t('orders.handover.buyer'), t('common.back'));
    await phones.owner.press(t('common.tabs.Stock'), 'tab');

    await expectVisibleText(phones.owner, t('stock.summary', { count: 1, amount: 20_000 }));
  });

  it("repeats Monday's shift up to Saturday", async () => {
    await phones.owner.press(t('common.tabs.Home'), 'tab');
    await phones.owner.pressEach(t('staff.title'), /Monday/);

    await phones.owner.press(t('staff.repeatShift'), 'switch');
    await phones.owner.press(t('changes.saveShift'));

    await phones.mechanic.press(t('common.tabs.Shifts'), 'tab');
    await expectVisibleText(phones.mechanic, t('staff.hours', { hours: 54 }));
  });

  it('returns from the part picker to the counter sale on Back', async () => {
    await day.closeScreens(phones.retailer, 1);
    await phones.retailer.pressEach(
      t('orders.shortcuts.sell'),
      new RegExp(PART_NAME),
      t('stock.sale.addAnother'),
    );

    await phones.retailer.press(t('common.back'));

    await expectVisibleText(phones.retailer, t('stock.sale.submit', { amount: 5000 }));
  });
}
