import { addVehicle, createPartLine } from '../../dev/client/factories';
import { runOrder } from '../../dev/client/runOrder';
import { runRepair } from '../../dev/client/runRepair';
import { addPart, createCsvFile } from '../../dev/client/stockFactories';
import { waitUntil } from '../../dev/client/waitUntil';
import { getPartId } from '../../domain/stock/part';
import { createTestShop } from '../support/createTestShop';
import { renderApp } from '../support/renderApp';
import { fetchServerRecord } from '../support/serverRecords';
import { createTestAccount, createTestGarage, createTestRepair } from '../support/testClients';

async function completeJobInApp(app) {
  await app.press('Complete job');
  await app.findByLabelText('Counts as a service');
  await app.press('Complete job');
}

/** Opens a paid, ready job that uses 2 of a part whose stock is 1. */
async function openJobWithShortfall() {
  const [customer, garage] = [await createTestAccount(), await createTestGarage()];
  const partId = await addPart(garage, { qty: 1 });
  const lines = [{ ...createPartLine('Brake pad set', 2, 5000), partId }];
  const { jobId } = await runRepair(
    { ...garage, customer, vehicleId: await addVehicle(customer), lines },
    'paid',
  );
  const app = renderApp(garage.owner);
  await app.press('Jobs', 'tab');
  await app.press(/Front brake pads/);
  return { app, owner: garage.owner, jobId, partId };
}

describe('check 5: a job that uses 2 of a part whose stock is 1', () => {
  it('is blocked with a stock warning', async () => {
    const { app, jobId } = await openJobWithShortfall();

    await completeJobInApp(app);

    expect(
      await app.findByText(
        'Not enough stock of Brake pad set: 2 needed, 1 in stock. Receive or order 1 more.',
      ),
    ).toBeOnTheScreen();
    expect(await fetchServerRecord('jobs', jobId)).toMatchObject({ status: 'ready' });
  });

  it('completes once the shortfall is received', async () => {
    const { app, owner, partId } = await openJobWithShortfall();
    await app.press('Receive');
    await app.press('Update stock');
    await app.findByText('Stock updated');

    await completeJobInApp(app);

    expect(await owner.waitForRecord('parts', partId, { version: 3 })).toMatchObject({ qty: 0 });
  });
});

it('links a free-text line to the part that was delivered for its job', async () => {
  const { owner, businessId, jobId } = await createTestRepair('approved');
  const order = { buyer: owner, garageId: businessId, jobId, qtyBySku: { 'BP-0465': 2 } };
  await runOrder({ ...order, shop: await createTestShop() }, 'delivered');
  const app = renderApp(owner);
  await app.press(/Front brake pads/);

  await app.press('Use for “Brake pad set”');

  const partId = await waitUntil(
    async () => (await fetchServerRecord('jobs', jobId)).workLines[1].partId,
  );
  expect(partId).toBe(getPartId(businessId, 'BP-0465'));
});

it('imports the good rows of a picked file, and names the bad one', async () => {
  const { owner } = await createTestGarage();
  owner.device.filePicker.queuedFiles.push(
    createCsvFile('SKU;Name;Quantity;Price\n00123;Démarreur;2;5 000\nA2;Hose;six;900'),
  );
  const app = renderApp(owner);
  await app.press('Stock', 'tab');
  await app.press('Import from a file');

  await app.press('Choose a file');
  await app.findByText('Row 3 · Quantity');
  await app.press('Import 1 part');

  expect(await app.findByText('1 part · worth RWF 10,000')).toBeOnTheScreen();
});

it('exports the stock through the share sheet', async () => {
  const { owner } = await createTestShop();
  const app = renderApp(owner);
  await app.press('Stock', 'tab');
  await app.press('Import, export and more');

  await app.press(/Export stock/);

  const { path } = await waitUntil(() => owner.device.sharing.sharedFiles[0]);
  expect(
    Buffer.from(await owner.device.fileSystem.readBase64(path), 'base64').toString(),
  ).toContain('BP-0465,Brake pad set,5,0,5000');
});

it('records a counter sale in three taps', async () => {
  const { owner, partId } = await createTestShop();
  const app = renderApp(owner);

  await app.press('New sale');
  await app.press(/Brake pad set/);
  await app.press('Sell for RWF 5,000');

  expect(await owner.waitForRecord('parts', partId, { version: 2 })).toMatchObject({ qty: 4 });
});

it('adds a part from the empty stock list', async () => {
  const app = renderApp((await createTestGarage()).owner);
  await app.press('Stock', 'tab');
  await app.press('Add part');
  await app.fill('Name', 'Fan belt');
  await app.fill('Price', '9 000');
  await app.fill('Quantity', '3');

  await app.press('Save part');

  expect(await app.findByText('1 part · worth RWF 27,000')).toBeOnTheScreen();
});

it('asks the buyer again when a price has changed', async () => {
  const [shop, buyer] = [await createTestShop(), await createTestAccount()];
  const orderId = await runOrder({ buyer, shop, qtyBySku: { 'BP-0465': 2 } }, 'draft');
  await shop.owner.runCommand('updatePart', { partId: shop.partId, price: 6000 });
  const app = renderApp(buyer);
  await app.press(/Nyabugogo Spares/);

  await app.press('Send order · RWF 10,000');
  await app.findByText('Your order was not sent');
  await app.press('Send order · RWF 12,000');

  expect(await shop.owner.waitForRecord('orders', orderId)).toMatchObject({
    status: 'sent',
    total: 12_000,
  });
});

it("sends a customer's delivery address with the order", async () => {
  const [shop, buyer] = [await createTestShop(), await createTestAccount()];
  const orderId = await runOrder({ buyer, shop, qtyBySku: { 'BP-0465': 2 } }, 'draft');
  const app = renderApp(buyer);
  await app.press(/Nyabugogo Spares/);
  await app.press('Delivery', 'radio');
  await app.fill('Deliver to', 'Kacyiru, by the library');
  await app.press('Use my current position');

  await app.press('Send order · RWF 10,000');

  expect((await shop.owner.waitForRecord('orders', orderId)).buyer).toMatchObject({
    landmark: 'Kacyiru, by the library',
    position: { lat: expect.any(Number) },
  });
});
