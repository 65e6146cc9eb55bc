import { createSamplePhoto } from '../../dev/seed/createSamplePhoto';
import { renderApp } from '../support/renderApp';
import { createTestRepair } from '../support/testClients';

async function openInspection(client) {
  const app = renderApp(client);
  await app.press(/Front brake pads/);
  await app.press(/Fill in the checklist/);
  return app;
}

it('keeps an inspection draft, with its photo, when the app is killed', async () => {
  const { owner } = await createTestRepair('requested');
  owner.device.filePicker.queuedFiles.push(createSamplePhoto());
  const app = await openInspection(owner);
  await app.press('Fail', 'radio');
  await app.fill('Note', 'Cable is frayed');
  await app.press('Add a photo');
  await app.press('Choose from gallery');
  await app.findByLabelText('Photo 1 of 1');

  app.unmount();
  await owner.restart();
  const restartedApp = await openInspection(owner);

  expect(await restartedApp.findByDisplayValue('Cable is frayed')).toBeOnTheScreen();
  expect(owner.account.files.uploads.getEntries()).toHaveLength(1);
});

describe('mobile money', () => {
  async function openPaymentForm() {
    const { customer } = await createTestRepair('invoiced');
    const app = renderApp(customer);
    await app.press('Pay invoice');
    return { app, customer };
  }

  it('opens the dialler with the USSD code and the amount', async () => {
    const { app, customer } = await openPaymentForm();

    await app.press(/Dial MoMo to pay/);

    expect(customer.device.sharing.openedUrls).toEqual(['tel:*182*1*1*0788000100*23600%23']);
  });

  it('fills in the reference and the amount from a pasted SMS', async () => {
    const { app } = await openPaymentForm();

    await app.fill(
      'Transaction ID from the SMS',
      'TxId: 18273645501. Your payment of 13,600 RWF is complete.',
    );

    expect(await app.findByDisplayValue('18273645501')).toBeOnTheScreen();
    expect(app.getByLabelText('Amount')).toHaveDisplayValue('13,600');
  });
});

it('shows the change for cash', async () => {
  const { owner } = await createTestRepair('invoiced');
  const app = renderApp(owner);
  await app.press(/Front brake pads/);
  await app.press('Take payment');

  await app.fill('Cash handed over', '25 000');

  expect(await app.findByLabelText('Change: RWF 1,400')).toBeOnTheScreen();
});

it('offers only the gallery once the camera is denied', async () => {
  const { owner } = await createTestRepair('requested');
  owner.device.permissions.deniedNames.add('camera');
  const app = await openInspection(owner);
  await app.press('Fail', 'radio');
  await app.press('Add a photo');

  await app.press('Take a photo');

  expect(await app.findByText(/Camera access is off/)).toBeOnTheScreen();
  expect(app.queryByText('Take a photo')).toBeNull();
});

it('shows the customer a progress update live', async () => {
  const { customer, owner, jobId } = await createTestRepair('in_progress');
  const app = renderApp(customer);
  await app.press(/Front brake pads/);

  await owner.runCommand('postJobUpdate', { jobId, note: 'The discs are fine' });

  expect(await app.findByText('The discs are fine')).toBeOnTheScreen();
});
