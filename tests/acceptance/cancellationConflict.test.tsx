import { createPartLine } from '../../dev/client/factories';
import { waitUntil } from '../../dev/client/waitUntil';
import { createId } from '../../src/utils/createId';
import { renderApp } from '../support/renderApp';
import { fetchServerRecord, fetchServerRecords } from '../support/serverRecords';
import { createTestRepair } from '../support/testClients';

/** The offline garage starts work, invoices an extra line and takes cash, while the customer cancels. */
async function createConflict() {
  const { customer, owner, jobId, invoiceId, pricing } = await createTestRepair('approved');
  owner.device.isOnline.setValue(false);
  await customer.runCommand('cancelJob', { jobId });

  const { outbox } = owner.account;
  const lines = [...pricing.lines, createPartLine('Brake fluid', 1, 7500)];
  await outbox.submitCommand('startWork', { jobId });
  await outbox.submitCommand('markJobReady', { jobId });
  await outbox.submitCommand('sendInvoice', { ...pricing, lines, jobId, invoiceId });
  await outbox.submitCommand('recordJobPayment', {
    jobId,
    paymentId: createId(),
    method: 'cash',
    amount: 20_000,
  });

  const app = renderApp(owner);
  await app.press(/Front brake pads/);
  owner.device.isOnline.setValue(true);
  await owner.waitForOutbox();
  return { app, owner, jobId };
}

async function reopenJobOnScreen({ app, owner, jobId }) {
  await app.press('Reopen as a new job');
  await waitUntil(() => owner.account.outbox.queue.getEntries().length === 0);
  return (await fetchServerRecord('jobs', jobId)).reopenedAsJobId;
}

it('shows the garage a banner on the job', async () => {
  const { app } = await createConflict();

  expect(
    await app.findByText('The job was cancelled before this change arrived.'),
  ).toBeOnTheScreen();
});

it('records the cash', async () => {
  const { jobId } = await createConflict();

  expect(await fetchServerRecords('payments', { jobId })).toMatchObject([
    { amount: 20_000, status: 'confirmed' },
  ]);
});

it("carries the rejected invoice's lines to the reopened job", async () => {
  const newJobId = await reopenJobOnScreen(await createConflict());

  const [quote] = await fetchServerRecords('quotes', { jobId: newJobId });
  expect(quote.lines.map(line => line.description)).toEqual([
    'Replace front pads',
    'Brake pad set',
    'Brake fluid',
  ]);
});

it('carries the payment to the reopened job', async () => {
  const newJobId = await reopenJobOnScreen(await createConflict());

  expect(await fetchServerRecords('payments', { jobId: newJobId })).toMatchObject([
    { amount: 20_000 },
  ]);
});
