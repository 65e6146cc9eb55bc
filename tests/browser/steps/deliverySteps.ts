import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { attachSamplePhoto } from './repairSteps';
import { GARAGE_NAME } from './setupSteps';

export const SETTLEMENT_REFERENCE = '18273645091';

export async function orderMissingPart({ t, runQueued, phones: { owner } }) {
  await owner.pressEach(t('stock.order'), t('marketplace.addAmountToCart', { amount: 5000 }));
  await runQueued(owner, async () => {
    await owner.press(t('orders.fulfilments.delivery'), 'radio');
    await owner.press(t('orders.sendAmount', { amount: 5000 }));
  });
}

export async function packNewOrder({ t, runQueued, phones: { retailer } }) {
  await retailer.findText(GARAGE_NAME);
  await runQueued(retailer, async () => {
    await retailer.pressEach(t('changes.acceptOrder'), t('changes.packOrder'));
    await retailer.findText(t('orders.statuses.packed'));
  });
}

export async function dispatchToDriver({ t, phones: { retailer, driver } }) {
  await retailer.press(t('delivery.findDriver'));
  await retailer.findText(t('delivery.allDrivers'));
  await retailer.fill(t('delivery.fee'), '2,500');
  await retailer.press(t('delivery.sendOffer'));
  await driver.press(t('delivery.accept'));
  await driver.findText(t('delivery.confirmations.pickup'));
}

export async function takeOrderPaymentInCash({ t, runQueued, phones: { retailer } }) {
  await runQueued(retailer, () =>
    retailer.pressEach(t('payments.takePayment'), t('payments.record')),
  );
}

/** Returns the vertical position of the driver's map pin, which shows their initial. */
export async function getDriverPinY(phone) {
  const box = await phone.page.getByText(TEST_LOGINS.driver.name[0], { exact: true }).boundingBox();
  return box.y;
}

/** Only the server can check the buyer's code, so the offline proof is a photo. */
export async function dropOffPart(day) {
  const {
    t,
    runQueued,
    phones: { owner, driver },
  } = day;
  await runQueued(driver, async () => {
    await driver.press(t('delivery.confirmations.dropoff'));
    if (day.isNetworkIntermittent) {
      await attachSamplePhoto(day, driver);
    } else {
      await driver.fill(t('delivery.code'), await owner.findText(/^\d{4}$/));
    }
    await driver.pressEach(t('delivery.completeDelivery'), t('common.done'));
  });
}

export async function settleEarnings(day) {
  const {
    t,
    runQueued,
    phones: { retailer, driver },
  } = day;
  await driver.press(t('common.tabs.Earnings'), 'tab');
  await runQueued(driver, () => driver.press(t('changes.requestSettlement')));
  await driver.press(t('common.tabs.Home'), 'tab');

  await day.closeScreens(retailer, 1);
  await day.openNotification(retailer, 'settlement_requested');
  await retailer.fill(t('payments.referenceLabels.mobile_money'), SETTLEMENT_REFERENCE);
  await runQueued(retailer, () => retailer.press(t('changes.paySettlement')));
}
