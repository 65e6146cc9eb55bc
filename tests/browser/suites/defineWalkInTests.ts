import { fetchServerRecords } from '../../support/serverRecords';
import { expectVisibleText } from '../steps/expectVisibleText';
import { GARAGE_NAME } from '../steps/setupSteps';
import {
  countTaps,
  quoteFailedItem,
  quoteReturningWalkIn,
  recordApproval,
  shareInvoicePdf,
  takeDepositAndBalance,
  takeInWalkIn,
  WALK_IN_PROBLEM,
} from '../steps/walkInSteps';

/** Follows the completed job. The owner is offline from the second test until the last. */
export function defineWalkInTests(day, it) {
  const { t, phones } = day;

  it("lists a mechanic's walk-in among their own jobs", async () => {
    await day.closeScreens(phones.mechanic, 1);

    await takeInWalkIn(day, phones.mechanic);
    await day.closeScreens(phones.mechanic, 1);

    await expectVisibleText(phones.mechanic, t('staff.yourJobs'));
    await expectVisibleText(phones.mechanic, WALK_IN_PROBLEM);
  });

  it('takes a returning walk-in from Home to a sent quote in at most 8 taps', async () => {
    await day.closeScreens(phones.owner, 2);
    await phones.owner.press(new RegExp(t('customers.listHint')));
    await phones.owner.findText('Jean Bosco Ndayisaba');
    await day.closeScreens(phones.owner, 1);
    await phones.owner.setFault('offline');

    const tapCount = await countTaps(phones.owner, () => quoteReturningWalkIn(day));

    expect(tapCount).toBeLessThanOrEqual(8);
  });

  it('adds a failed inspection item to the approved total', async () => {
    await recordApproval(day);
    await phones.owner.press(t('changes.startWork'));

    await quoteFailedItem(day);
    await recordApproval(day);

    await expectVisibleText(phones.owner, /^RWF.59,000$/);
  });

  it('shares a provisional invoice as a PDF while offline', async () => {
    await takeDepositAndBalance(day);

    expect(await shareInvoicePdf(day)).toMatch(/^Invoice-JOB-\w{4}-provisional-RAB-204-D\.pdf$/);
  });

  it('sends the offline work exactly once after a restart', async () => {
    const [{ businessId }] = await fetchServerRecords('parts', { sku: day.sku, isListed: false });

    await phones.owner.restartApp();
    await phones.owner.findText(GARAGE_NAME);
    await phones.owner.setFault('offline', false);
    await phones.owner.waitForSync();

    expect(await fetchServerRecords('invoices', { businessId, customerId: null })).toMatchObject([
      { number: 2, status: 'paid', paidAmount: 59_000 },
    ]);
  });
}
