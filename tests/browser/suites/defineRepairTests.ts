import { waitUntil } from '../../../dev/client/waitUntil';
import { fetchServerRecords } from '../../support/serverRecords';
import { expectVisibleText } from '../steps/expectVisibleText';
import {
  handOverVehicle,
  payByMobileMoney,
  REPAIR_TOTAL,
  reviewRepair,
} from '../steps/repairSteps';

/** Starts once the part is delivered, and ends with the job completed. */
export function defineRepairTests(day, it) {
  const { t, phones } = day;

  async function fetchGaragePart() {
    const [part] = await fetchServerRecords('parts', { sku: day.sku, isListed: false });
    return part;
  }

  it('notifies the mechanic that the part has arrived', async () => {
    await day.closeScreens(phones.mechanic, 1);

    await expectVisibleText(phones.mechanic, t('notifications.types.job_parts_arrived'));
  });

  it('shows the customer that the vehicle is ready', async () => {
    await phones.mechanic.press(new RegExp(t('notifications.types.job_parts_arrived')));

    await day.runQueued(phones.mechanic, () =>
      phones.mechanic.pressEach(t('changes.startWork'), t('changes.markJobReady')),
    );

    await expectVisibleText(phones.customer, t('jobs.customerHeadlines.ready'));
  });

  it('invoices the approved total', async () => {
    await day.closeScreens(phones.owner, 1);
    await phones.owner.press(t('jobs.actions.writeInvoice'));

    await day.runQueued(phones.owner, () => phones.owner.press(t('changes.sendInvoice')));

    await expectVisibleText(phones.customer, t('payments.payAmount', { amount: REPAIR_TOTAL }));
  });

  it('marks the invoice paid when the garage confirms the payment', async () => {
    await payByMobileMoney(day);

    await expectVisibleText(phones.customer, t('payments.paid'));
  });

  it('takes the delivered part out of stock at handover', async () => {
    expect(await fetchGaragePart()).toMatchObject({ qty: 1 });

    await handOverVehicle(day);

    expect(await fetchGaragePart()).toMatchObject({ qty: 0 });
  });

  it("publishes the customer's review", async () => {
    const { businessId } = await fetchGaragePart();

    await reviewRepair(day);

    expect(await fetchServerRecords('publicReviews', { businessId })).toMatchObject([
      { rating: 5 },
    ]);
  });

  it("marks a job's notifications read when its screen closes", async () => {
    await day.closeScreens(phones.mechanic, 1);
    await phones.mechanic.findText(t('notifications.types.job_approved'));

    const unreadMarkers = phones.mechanic.page.getByRole('img', {
      name: t('notifications.unread'),
    });
    await waitUntil(async () => (await unreadMarkers.count()) === 0);

    expect(await unreadMarkers.count()).toBe(0);
  });
}
