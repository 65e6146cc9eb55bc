import { signFailedInspection } from './repairSteps';

export const WALK_IN_PROBLEM = 'Oil service';

export async function takeInWalkIn({ t }, phone) {
  await phone.press(t('jobs.newJob'));
  await phone.fill(t('vehicles.plate'), 'rab204d');
  await phone.fill(t('vehicles.searchCatalogue'), 'carina');
  await phone.press(/Toyota Carina E/);
  await phone.fill(t('customers.name'), 'Jean Bosco Ndayisaba');
  await phone.fill(t('jobs.problem'), WALK_IN_PROBLEM);
  await phone.press(t('changes.createWalkInJob'));
  await phone.findText(t('jobs.garageHeadlines.requested'));
}

/** Taps the field unless it has the focus, then types. */
async function typeText(phone, label, text) {
  const field = phone.page.getByLabel(label, { exact: true });
  if (!(await field.evaluate(element => element === element.ownerDocument.activeElement))) {
    await field.click();
  }
  await phone.page.keyboard.insertText(text);
}

/** Returns the number of taps in runActions. The keyboard's return key counts as one. */
export async function countTaps(phone, runActions) {
  await phone.page.evaluate(`
    tapCount = 0;
    addEventListener('pointerdown', () => tapCount++, true);
    addEventListener('keydown', () => tapCount++, true);
  `);
  await runActions();
  return phone.page.evaluate('tapCount');
}

export async function quoteReturningWalkIn({ t, phones: { owner } }) {
  await owner.press(t('jobs.newJob'));
  await typeText(owner, t('vehicles.plate'), 'rab204');
  await owner.press(/Jean Bosco/);
  await typeText(owner, t('jobs.problem'), 'Brakes grind');
  await owner.pressEach(t('jobs.createAndQuote'), t('billing.addLine.labour'));
  await typeText(owner, t('billing.description'), 'Clean the brakes');
  await typeText(owner, t('billing.unitPrice'), '20 000');
  await owner.page.keyboard.press('Enter');
  await owner.press(t('billing.sendToCustomer'));
  await owner.findText(t('jobs.garageHeadlines.quoted'));
}

export async function recordApproval({ t, phones: { owner } }) {
  await owner.press(t('billing.recordApproval'));
  await owner.press(t('billing.channels.in_person'), 'radio');
}

export async function quoteFailedItem(day) {
  const {
    t,
    phones: { owner },
  } = day;
  await owner.press(new RegExp(t('inspections.notSigned')));
  await signFailedInspection(day, owner);
  await owner.pressEach(t('inspections.quoteFailures'), t('inspections.addLine'));
  await owner.fill(t('billing.unitPrice'), '30,000');
  await owner.pressEach(t('billing.saveLine'), t('billing.sendToCustomer'));
}

export async function takeDepositAndBalance({ t, phones: { owner } }) {
  await owner.press(t('jobs.shortcuts.takeDeposit'));
  await owner.fill(t('payments.amount'), '9000');
  await owner.pressEach(
    t('payments.record'),
    t('changes.markJobReady'),
    t('jobs.actions.writeInvoice'),
    t('changes.sendInvoice'),
    t('payments.takePayment'),
    t('payments.record'),
  );
  await owner.findText(t('changes.completeJob'));
}

/** Returns the name of the shared file. */
export async function shareInvoicePdf({ t, phones: { owner } }) {
  await owner.press(t('billing.sharePdf'));
  const [download] = await Promise.all([
    owner.page.waitForEvent('download'),
    owner.press(new RegExp(`^${t('billing.invoice')}`)),
  ]);
  return download.suggestedFilename();
}
