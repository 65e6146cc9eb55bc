import { waitUntil } from '../../../dev/client/waitUntil';
import {
  dispatchToDriver,
  dropOffPart,
  getDriverPinY,
  orderMissingPart,
  packNewOrder,
  settleEarnings,
  SETTLEMENT_REFERENCE,
  takeOrderPaymentInCash,
} from '../steps/deliverySteps';
import { expectVisibleText } from '../steps/expectVisibleText';
import { GARAGE_NAME } from '../steps/setupSteps';

/** Starts from the approved job, whose part the garage lacks. Ends with the owner on the order. */
export function defineDeliveryTests(day, it) {
  const { t, phones } = day;

  it("shows the order for the missing part on the shop's Home", async () => {
    await orderMissingPart(day);

    await expectVisibleText(phones.retailer, GARAGE_NAME);
  });

  it('shows the garage that its order is packed', async () => {
    await packNewOrder(day);

    await expectVisibleText(phones.owner, t('orders.headlines.buyer.packed'));
  });

  it('shows the shop that a driver took its offer', async () => {
    await dispatchToDriver(day);

    await expectVisibleText(phones.retailer, t('delivery.takenByDriver'));
  });

  it('shows the garage that its order is on the way', async () => {
    await day.runQueued(phones.driver, () =>
      phones.driver.press(t('delivery.confirmations.pickup')),
    );

    await expectVisibleText(phones.owner, t('orders.headlines.buyer.out_for_delivery'));
  });

  it('shows the garage that its order is paid', async () => {
    await takeOrderPaymentInCash(day);

    await expectVisibleText(phones.owner, t('payments.paid'));
  });

  it("moves the driver's pin on the garage's map", async () => {
    const initialY = await getDriverPinY(phones.owner);
    // Skips the 10 s throttle of position uploads.
    await phones.driver.page.clock.setSystemTime(Date.now() + 10_000);

    await waitUntil(async () => {
      await phones.driver.setPosition({ ...day.position, lat: day.position.lat + 0.01 });
      return (await getDriverPinY(phones.owner)) < initialY - 10;
    });

    expect(await getDriverPinY(phones.owner)).toBeLessThan(initialY - 10);
  });

  it('shows the garage that its order is delivered', async () => {
    await dropOffPart(day);

    await expectVisibleText(phones.owner, t('orders.headlines.buyer.delivered'));
  });

  it("shows the driver the reference of the shop's settlement", async () => {
    await settleEarnings(day);
    await day.openNotification(phones.driver, 'settlement_paid');

    await expectVisibleText(phones.driver, SETTLEMENT_REFERENCE);
  });
}
