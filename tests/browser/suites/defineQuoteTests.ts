import { createSamplePhoto } from '../../../dev/seed/createSamplePhoto';
import { expectVisibleText } from '../steps/expectVisibleText';
import {
  assignRepair,
  attachSamplePhoto,
  findPhotoUri,
  inspectVehicle,
  quoteStockPart,
  REPAIR_TOTAL,
  requestRepair,
  sendChatText,
} from '../steps/repairSteps';

/** Ends with the customer, the owner and the mechanic on the approved job. */
export function defineQuoteTests(day, it) {
  const { t, phones } = day;
  const approveLabel = t('billing.approveAmount', { amount: REPAIR_TOTAL });

  it("names the customer in the garage's notification of a request", async () => {
    await requestRepair(day);
    await phones.owner.press(t('notifications.title'));

    await expectVisibleText(phones.owner, /^RAD 482 K.+Aline Uwase$/);
  });

  it("transfers the request's photo to the garage", async () => {
    await phones.owner.press(new RegExp(t('notifications.types.job_requested')));

    expect(await findPhotoUri(phones.owner)).toBe(createSamplePhoto().uri);
  });

  it('notifies the assigned mechanic', async () => {
    await assignRepair(day);
    await day.openNotification(phones.mechanic, 'job_assigned');

    await expectVisibleText(phones.mechanic, t('jobs.actions.inspectVehicle'));
  });

  it('shows the signed inspection to the owner', async () => {
    await inspectVehicle(day);

    await expectVisibleText(phones.owner, t('inspections.counts.fail', { value: 1 }));
  });

  it('shows the quote with VAT to the customer', async () => {
    await quoteStockPart(day);

    await expectVisibleText(phones.customer, approveLabel);
  });

  it("decrypts the customer's text and photo on the garage's phone", async () => {
    await day.runQueued(phones.customer, async () => {
      await phones.customer.press(t('messages.openThread'));
      await sendChatText(day, phones.customer, 'Ça grince à gauche 😬');
      await attachSamplePhoto(day, phones.customer);
    });
    await phones.owner.press(t('messages.openThread'));

    await expectVisibleText(phones.owner, 'Ça grince à gauche 😬');
    await phones.owner.page.getByLabel(t('messages.viewPhoto')).waitFor();
  });

  it('marks a message read once the mechanic has opened it too', async () => {
    await phones.mechanic.press(t('messages.openThread'));

    await expectVisibleText(phones.customer, new RegExp(`· ${t('messages.statuses.read')}$`));
  });

  it("delivers the garage's reply", async () => {
    await sendChatText(day, phones.owner, 'Ready by four.');

    await expectVisibleText(phones.customer, 'Ready by four.');
  });

  it("shows the customer's approval to the garage", async () => {
    for (const phone of [phones.owner, phones.mechanic, phones.customer]) {
      await day.closeScreens(phone, 1);
    }

    await day.runQueued(phones.customer, () => phones.customer.press(approveLabel));

    await expectVisibleText(phones.owner, t('jobs.garageHeadlines.approved'));
  });
}
