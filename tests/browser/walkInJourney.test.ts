import { createWalkInInput } from '../../dev/client/garageFactories';
import { openPreviewPhone } from '../support/openPreviewPhone';
import { fetchServerRecords } from '../support/serverRecords';
import { createTestGarage } from '../support/testClients';

/** Returns an offline owner whose garage has one earlier customer, and no saved service. */
async function openOfflineGarage() {
  const { owner, businessId } = await createTestGarage();
  await owner.runCommand('createWalkInJob', createWalkInInput(businessId));
  const phone = await openPreviewPhone(owner);
  await phone.setFault('offline');
  return { phone, businessId };
}

/** Taps the field unless it has the focus, then types. */
async function typeText(phone, label, text) {
  const field = phone.page.getByLabel(label, { exact: true });
  if (!(await field.evaluate(element => element === element.ownerDocument.activeElement))) {
    await field.click();
  }
  await phone.page.keyboard.insertText(text);
}

async function quoteReturningCustomer(phone) {
  await phone.press('New job');
  await typeText(phone, 'Number plate', 'rab204');
  await phone.press(/Jean Bosco/);
  await typeText(phone, 'Work needed', 'Brakes squeal');
  await phone.press('Create and quote');
  await phone.press('Add labour');
  await typeText(phone, 'Description', 'Clean the brakes');
  await typeText(phone, 'Unit price', '20 000');
  await phone.page.keyboard.press('Enter');
  await phone.press('Send to customer');
  await phone.findText('Waiting for the customer');
}

async function recordApproval(phone) {
  await phone.press('Record approval');
  await phone.press('In person', 'radio');
}

async function signFailedInspection(phone) {
  await phone.press(/Fill in the checklist/);
  await phone.press('Fail', 'radio');
  await phone.press('Rest are OK');
  await phone.press('Sign and send');
  await phone.press('Sign inspection');
}

async function quoteFailedItem(phone) {
  await phone.press('Quote the failed items');
  await phone.press('Add line');
  await phone.press(/Tap to set the price/);
  await phone.fill('Unit price', '30,000');
  await phone.press('Save line');
  await phone.press('Send to customer');
}

async function takeDeposit(phone) {
  await phone.press('Deposit');
  await phone.fill('Amount', '9000');
  await phone.press('Record payment');
}

async function shareInvoice(phone) {
  await phone.press('Share a PDF');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.press(/^Invoice/),
  ]);
  await phone.press('Close');
  return download.suggestedFilename();
}

it('takes a returning walk-in from Home to a sent quote in at most 8 taps', async () => {
  const { phone } = await openOfflineGarage();
  await phone.page.evaluate(
    'tapCount = 0; addEventListener("pointerdown", () => tapCount++, true)',
  );

  await quoteReturningCustomer(phone);

  // The return key that saves the line is one more tap.
  expect((await phone.page.evaluate('tapCount')) + 1).toBeLessThanOrEqual(8);
});

it('runs inspection, extra work, deposit, invoice, payment and PDF offline, then syncs', async () => {
  const { phone, businessId } = await openOfflineGarage();
  await quoteReturningCustomer(phone);
  await recordApproval(phone);
  await phone.press('Start work');
  await signFailedInspection(phone);
  await quoteFailedItem(phone);
  await recordApproval(phone);
  await takeDeposit(phone);
  for (const label of [
    'Mark ready',
    'Create invoice',
    'Send invoice',
    'Take payment',
    'Record payment',
  ]) {
    await phone.press(label);
  }
  const fileName = await shareInvoice(phone);

  await phone.setFault('offline', false);
  await phone.findText('Paid');

  expect(fileName).toMatch(/^Invoice-JOB-\w{4}-provisional-RAB-204-D\.pdf$/);
  expect(await fetchServerRecords('invoices', { businessId })).toMatchObject([
    { number: 1, total: 59_000, paidAmount: 59_000 },
  ]);
});
