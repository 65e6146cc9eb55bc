import { addVehicle } from '../../dev/client/factories';
import { createDocumentFields, getRelativeDate } from '../../dev/client/vehicleFactories';
import { waitUntil } from '../../dev/client/waitUntil';
import { toKigaliMoment } from '../../domain/time/kigaliTime';
import { renderApp } from '../support/renderApp';
import { createSecondDevice, createTestAccount } from '../support/testClients';

const PDF_FILE = {
  uri: 'data:application/pdf;base64,JVBERi0xLjcK',
  name: 'insurance.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 9,
};

async function pickDocumentFile(file) {
  const customer = await createTestAccount();
  await addVehicle(customer);
  customer.device.filePicker.queuedFiles.push(file);
  const app = renderApp(customer);
  await app.press('Documents');
  await app.press('Add document');
  await app.press('PDF');
  return { customer, app };
}

it('check 12: a document that expires in 7 days fires a reminder', async () => {
  const { customer, app } = await pickDocumentFile(PDF_FILE);

  await app.press('Expiry date');
  for (let dayCount = 0; dayCount < 7; dayCount += 1) {
    await app.press('More: day');
  }
  await app.press('Done');
  await app.press('Save document');

  expect(await waitUntil(() => customer.device.notifier.shownNotifications[0])).toMatchObject({
    title: expect.stringContaining(
      `Insurance expires ${toKigaliMoment(getRelativeDate(7)).format('D MMM')}`,
    ),
    body: 'Toyota RAV4 · RAD 482 K',
  });
});

it.each([
  [{ sizeBytes: 10 * 1024 * 1024 + 1 }, 'This file is over 10 MB. Choose a smaller one.'],
  [{ mimeType: 'application/msword' }, "This file can't be used. Choose a photo or a PDF."],
])('rejects a file with %j', async (overrides, expectedMessage) => {
  const { app } = await pickDocumentFile({ ...PDF_FILE, ...overrides });

  expect(await app.findByText(expectedMessage)).toBeOnTheScreen();
});

describe('on a new phone', () => {
  let newPhone;
  let app;

  beforeEach(async () => {
    const customer = await createTestAccount();
    const fileId = await customer.account.files.importFile(PDF_FILE);
    await customer.saveRecord(
      'documents',
      createDocumentFields({
        vehicleId: await addVehicle(customer),
        fileId,
        expiresOn: getRelativeDate(5),
      }),
    );
    await customer.waitForUploads();
    newPhone = await createSecondDevice(customer);
    app = renderApp(newPhone);
  });

  it('pressing a reminder opens its document', async () => {
    const { notifier } = newPhone.device;

    notifier.pressNotification(await waitUntil(() => notifier.shownNotifications[0]));

    expect(await app.findByText('PDF document')).toBeOnTheScreen();
  });

  it('a document that was opened once is viewable offline', async () => {
    const { fileSystem, isOnline, sharing } = newPhone.device;
    await app.press(/Insurance expires/);
    await app.findByText('On this phone: opens without a connection.');

    isOnline.setValue(false);
    await app.press('Open');

    const { path } = await waitUntil(() => sharing.viewedFiles[0]);
    expect(await fileSystem.readBase64(path)).toBe('JVBERi0xLjcK');
  });
});
