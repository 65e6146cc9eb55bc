import { createLineItem } from '../../dev/client/factories';
import { waitUntil } from '../../dev/client/waitUntil';
import { createId } from '../../src/utils/createId';
import { renderApp, renderApps } from '../support/renderApp';
import { fetchServerRecords } from '../support/serverRecords';
import { createTestRepair } from '../support/testClients';

async function openGarageJob(app) {
  await app.press('Jobs', 'tab');
  await app.press(/Front brake pads/);
}

async function enterLine(app, buttonLabel, { description, qty, unitPrice }) {
  await app.press(buttonLabel);
  await app.fill('Description', description);
  await app.fill('Quantity', qty);
  await app.fill('Unit price', unitPrice);
  await app.press('Save line');
}

async function openQuoteEditor() {
  const { owner, jobId } = await createTestRepair('requested');
  const app = renderApp(owner);
  await openGarageJob(app);
  await app.press('Write quote');
  return { app, jobId };
}

it("check 2: the garage sees the customer's approval live", async () => {
  const { customer, owner } = await createTestRepair('quoted');
  const [customerApp, garageApp] = renderApps([customer, owner]);
  await openGarageJob(garageApp);

  await customerApp.press('Review quote');
  await customerApp.press('Approve RWF 23,600');

  expect(await garageApp.findByText('Approved by the customer')).toBeOnTheScreen();
});

it('check 3: labour of 10,000 and two parts of 5,000 total 23,600 at 18%', async () => {
  const { app, jobId } = await openQuoteEditor();

  await enterLine(app, 'Add labour', {
    description: 'Replace pads',
    qty: '1',
    unitPrice: '10,000',
  });
  await enterLine(app, 'Add part', { description: 'Pad set', qty: '2', unitPrice: '5.000' });
  await app.findByLabelText('Total: RWF 23,600');
  await app.press('Send to customer');

  expect(
    await waitUntil(async () => (await fetchServerRecords('quotes', { jobId }))[0]),
  ).toMatchObject({ total: 23_600 });
});

describe('check 4: an invoice of 23,600', () => {
  it('stays sent after 10,000 in cash', async () => {
    const { owner, invoiceId } = await createTestRepair('invoiced');
    const app = renderApp(owner);
    await openGarageJob(app);

    await app.press('Take payment');
    await app.fill('Amount', '10 000');
    await app.press('Record payment');

    expect(await owner.waitForRecord('invoices', invoiceId, { paidAmount: 10_000 })).toMatchObject({
      status: 'sent',
    });
  });

  it('is paid once the remaining 13,600 in mobile money is confirmed', async () => {
    const { customer, owner, jobId } = await createTestRepair('invoiced');
    await owner.runCommand('recordJobPayment', {
      jobId,
      paymentId: createId(),
      method: 'cash',
      amount: 10_000,
    });
    const [customerApp, garageApp] = renderApps([customer, owner]);
    await openGarageJob(garageApp);

    await customerApp.press('Pay invoice');
    await customerApp.fill('Amount', '13,600');
    await customerApp.fill('Transaction ID from the SMS', '18273645501');
    await customerApp.press('Record payment');
    await garageApp.press('Review payment');
    await garageApp.press('Confirm payment');

    expect(await garageApp.findByText('Paid')).toBeOnTheScreen();
  });
});

describe('bad input', () => {
  it.each([
    [{ unitPrice: '-500' }, "This can't be negative."],
    [{ unitPrice: 'ten' }, 'Enter a number, using digits.'],
    [{ qty: '1,500' }, '1,500 can be read two ways. Write 1,5 or 1500.'],
  ])('in a line with %j is explained, and stays', async (overrides, expectedMessage) => {
    const { app } = await openQuoteEditor();

    await enterLine(app, 'Add labour', {
      description: 'Replace pads',
      qty: '1',
      unitPrice: '1000',
      ...overrides,
    });

    expect(await app.findByText(expectedMessage)).toBeOnTheScreen();
    expect(app.getByDisplayValue(Object.values(overrides)[0])).toBeOnTheScreen();
  });

  it('an empty quote asks for a line', async () => {
    const { app } = await openQuoteEditor();

    await app.press('Send to customer');

    expect(await app.findByText('Add at least one labour or part line.')).toBeOnTheScreen();
  });

  it('leaving an unsent quote asks first', async () => {
    const { app } = await openQuoteEditor();
    await enterLine(app, 'Add labour', {
      description: 'Replace pads',
      qty: '1',
      unitPrice: '1000',
    });
    await app.findByText('Replace pads');

    await app.press('Back');

    expect(await app.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('a stale approval names the new total', async () => {
    const { customer, owner, jobId, quoteId } = await createTestRepair('quoted');
    await customer.waitForRecord('quotes', quoteId);
    customer.device.isOnline.setValue(false);
    await owner.runCommand('sendQuote', {
      jobId,
      quoteId,
      lines: [createLineItem({ unitPrice: 30_000 })],
      taxRatePct: 0,
    });
    const app = renderApp(customer);
    await app.press('Review quote');
    await app.press('Approve RWF 23,600');

    customer.device.isOnline.setValue(true);

    expect(
      await app.findByText('The garage changed the quote. It is now RWF 30,000.'),
    ).toBeOnTheScreen();
  });
});

it('reopens a draft quote with its lines', async () => {
  const { app } = await openQuoteEditor();
  await enterLine(app, 'Add labour', { description: 'Replace pads', qty: '1', unitPrice: '10000' });

  await app.press('Save draft');
  await app.press(/Draft quote/);

  expect(await app.findByLabelText('Total: RWF 11,800')).toBeOnTheScreen();
});
