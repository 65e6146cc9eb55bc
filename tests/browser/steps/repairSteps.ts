import { createSamplePhoto } from '../../../dev/seed/createSamplePhoto';
import { TEST_LOGINS } from '../../../dev/seed/testLogins';
import { PART_NAME } from './setupSteps';

const PROBLEM = 'Brakes squeal';
export const REPAIR_TOTAL = 23_600;

export async function attachSamplePhoto({ t }, phone) {
  await phone.press(t('common.addPhoto'));
  await phone.pickFile(t('common.chooseFromGallery'), createSamplePhoto());
}

/** Waits for a downloaded photo, and returns its data URI. */
export function findPhotoUri(phone) {
  return phone.page.locator('img[src^="data:image/png"]').last().getAttribute('src');
}

export async function requestRepair(day) {
  const {
    t,
    runQueued,
    phones: { customer },
  } = day;
  await customer.pressEach(t('vehicles.bookService'), t('changes.requestService'));
  await runQueued(customer, async () => {
    await customer.fill(t('finder.problem'), PROBLEM);
    await attachSamplePhoto(day, customer);
    await customer.press(t('finder.sendRequest'));
    await customer.findText(t('jobs.customerHeadlines.requested'));
  });
}

export async function assignRepair({ t, runQueued, phones: { owner } }) {
  await owner.press(new RegExp(t('changes.assignMechanic')));
  await runQueued(owner, () => owner.press(new RegExp(TEST_LOGINS.mechanic.name)));
}

/** Starts on the checklist, and fails its first item. */
export async function signFailedInspection({ t }, phone) {
  await phone.press(t('inspections.results.fail'), 'radio');
  await phone.pressEach(
    t('inspections.restAreOk'),
    t('inspections.signAndSend'),
    t('changes.signInspection'),
  );
  await phone.findText(t('inspections.verdicts.fail'));
}

export async function inspectVehicle(day) {
  const {
    t,
    runQueued,
    closeScreens,
    phones: { mechanic },
  } = day;
  await runQueued(mechanic, async () => {
    await mechanic.press(t('jobs.actions.inspectVehicle'));
    await signFailedInspection(day, mechanic);
    await closeScreens(mechanic, 1);
  });
}

export async function quoteStockPart({ t, runQueued, phones: { owner } }) {
  await runQueued(owner, async () => {
    await owner.pressEach(t('jobs.actions.writeQuote'), t('billing.addLine.part'));
    await owner.fill(t('billing.description'), 'pad');
    await owner.pressEach(
      new RegExp(PART_NAME),
      t('billing.saveLine'),
      t('billing.sendToCustomer'),
    );
  });
}

export async function sendChatText({ t }, phone, text) {
  await phone.fill(t('messages.message'), text);
  await phone.press(t('messages.send'));
}

export async function payByMobileMoney({ t, runQueued, phones: { customer, owner } }) {
  await runQueued(customer, async () => {
    await customer.press(t('payments.payAmount', { amount: REPAIR_TOTAL }));
    await customer.fill(t('payments.referenceLabels.mobile_money'), '18273645090');
    await customer.press(t('payments.record'));
  });
  await owner.press(t('payments.review'));
  await runQueued(owner, () => owner.press(t('changes.confirmPayment')));
}

export async function handOverVehicle({ t, runQueued, phones: { owner } }) {
  await runQueued(owner, async () => {
    await owner.press(t('changes.completeJob'));
    await owner.press(t('jobs.monthCount', { count: 3 }), 'radio');
    await owner.press(t('changes.completeJob'));
    await owner.findText(t('jobs.garageHeadlines.completed'));
  });
}

export async function reviewRepair({ t, runQueued, phones: { customer } }) {
  await customer.press(t('reviews.stars', { count: 5 }), 'radio');
  await runQueued(customer, async () => {
    await customer.press(t('reviews.send'));
    await customer.findText(new RegExp(t('reviews.yourReview')));
  });
}
