import { addVehicle } from '../../dev/client/factories';
import { createSamplePhoto } from '../../dev/seed/createSamplePhoto';
import { createId } from '../../src/utils/createId';
import { openPreviewPhone } from '../support/openPreviewPhone';
import { fetchServerRecords } from '../support/serverRecords';
import { createTestAccount, createTestGarage, createTestRepair } from '../support/testClients';

async function repairAndInvoice(garagePhone) {
  await garagePhone.press('Start work');
  await garagePhone.press('Mark ready');
  await garagePhone.press('Create invoice');
  await garagePhone.press('Send invoice');
  await garagePhone.findText('Take payment');
}

async function takeFullPaymentInCash(garagePhone) {
  await garagePhone.press('Take payment');
  await garagePhone.press('Record payment');
  await garagePhone.findText('Complete job');
}

it('takes a repair with a photo from request to paid across two tabs', async () => {
  const customer = await createTestAccount();
  await addVehicle(customer);
  const garageName = `Garage ${createId()}`;
  const { owner } = await createTestGarage({ name: garageName });
  const [customerPhone, garagePhone] = await Promise.all([customer, owner].map(openPreviewPhone));

  await customerPhone.press('Find', 'tab');
  await customerPhone.press('Search garages');
  await customerPhone.fill('Garage name or area', garageName);
  await customerPhone.press('Request service');
  await customerPhone.fill('What needs attention?', 'Brakes squeal');
  await customerPhone.press('Add a photo');
  await customerPhone.pickFile('Choose from gallery', createSamplePhoto());
  await customerPhone.press('Send request');

  await garagePhone.press(/Brakes squeal/);
  await garagePhone.page.locator('img[src^="data:image/png"]').waitFor({ state: 'attached' });
  await garagePhone.press('Write quote');
  await garagePhone.press('Add labour');
  await garagePhone.fill('Description', 'Replace pads');
  await garagePhone.fill('Unit price', '20 000');
  await garagePhone.press('Save line');
  await garagePhone.press('Send to customer');
  await customerPhone.press('Approve RWF 23,600');
  await repairAndInvoice(garagePhone);
  await takeFullPaymentInCash(garagePhone);

  expect(await customerPhone.findText('Paid')).toBe('Paid');
});

it('loses and doubles nothing when the garage works offline across restarts', async () => {
  const { owner, jobId } = await createTestRepair('approved');
  const garagePhone = await openPreviewPhone(owner);
  await garagePhone.setFault('offline');

  await garagePhone.press(/Front brake pads/);
  await repairAndInvoice(garagePhone);
  await garagePhone.restartApp();
  await garagePhone.press(/Front brake pads/);
  await takeFullPaymentInCash(garagePhone);
  await garagePhone.restartApp();
  await garagePhone.press(/Front brake pads/);
  await garagePhone.setFault('offline', false);
  await garagePhone.findText('Paid');

  expect(await fetchServerRecords('invoices', { jobId })).toMatchObject([
    { number: 1, status: 'paid', paidAmount: 23_600 },
  ]);
});
