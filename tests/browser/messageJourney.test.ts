import { waitUntil } from '../../dev/client/waitUntil';
import { createSamplePhoto } from '../../dev/seed/createSamplePhoto';
import { openPreviewPhone } from '../support/openPreviewPhone';
import { fetchServerRecord } from '../support/serverRecords';
import { createTestRepair } from '../support/testClients';

it('exchanges text and a photo between two phones, one of them offline for a while', async () => {
  const { customer, owner } = await createTestRepair('requested');
  const customerPhone = await openPreviewPhone(customer);
  const ownerPhone = await openPreviewPhone(owner);
  await waitUntil(async () => (await fetchServerRecord('profiles', owner.account.id)).publicKey);

  await customerPhone.setFault('offline');
  await customerPhone.press(/Front brake pads/);
  await customerPhone.press('Open chat');
  await customerPhone.fill('Message', 'Ça grince à gauche 😬');
  await customerPhone.press('Send');
  await customerPhone.press('Add a photo');
  await customerPhone.pickFile('Choose from gallery', createSamplePhoto());
  await customerPhone.findText(/· Waiting$/);
  await customerPhone.setFault('offline', false);

  await ownerPhone.press('Messages', 'tab');
  await customerPhone.findText(/· Delivered$/);
  await ownerPhone.press(/Aline Uwase/);
  await ownerPhone.findText('Ça grince à gauche 😬');
  await ownerPhone.page.getByLabel('View photo').waitFor();
  await ownerPhone.fill('Message', 'Bring it at ten.');
  await ownerPhone.press('Send');

  expect(await customerPhone.findText(/^Bring it/)).toBe('Bring it at ten.');
  expect(await customerPhone.findText(/· Read$/)).toMatch(/^\d\d:\d\d/);
});
