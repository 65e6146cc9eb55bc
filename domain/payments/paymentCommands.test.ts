import { createJobRecords, CUSTOMER, OWNER, PRICING } from '../../tests/support/jobFixtures';

const PAYMENT_INPUT = {
  jobId: 'job',
  paymentId: 'payment',
  method: 'mobile_money',
  amount: 23_600,
};

async function createPendingPaymentRecords() {
  const records = await createJobRecords('ready');
  await records.runCommand(CUSTOMER, 'recordJobPayment', PAYMENT_INPUT);
  return records;
}

it("records a customer's payment as pending", async () => {
  const records = await createPendingPaymentRecords();

  expect(records.getRecord('payments', 'payment').status).toBe('pending');
});

it('does not let the customer confirm a payment', async () => {
  const records = await createPendingPaymentRecords();

  await expect(
    records.runCommand(CUSTOMER, 'confirmPayment', { paymentId: 'payment', reference: '1' }),
  ).rejects.toMatchObject({ code: 'permission_denied' });
});

it('needs a reference to confirm mobile money', async () => {
  const records = await createPendingPaymentRecords();

  await expect(
    records.runCommand(OWNER, 'confirmPayment', { paymentId: 'payment' }),
  ).rejects.toMatchObject({ code: 'payment_reference_required' });
});

it('does not confirm a failed payment', async () => {
  const records = await createPendingPaymentRecords();
  await records.runCommand(OWNER, 'failPayment', { paymentId: 'payment' });

  await expect(
    records.runCommand(OWNER, 'confirmPayment', { paymentId: 'payment', reference: '1' }),
  ).rejects.toMatchObject({ code: 'payment_not_pending' });
});

it('leaves the paid status to the server', async () => {
  const records = await createJobRecords('ready');
  await records.runCommand(OWNER, 'sendInvoice', {
    ...PRICING,
    jobId: 'job',
    invoiceId: 'invoice',
  });

  await records.runCommand(OWNER, 'recordJobPayment', { ...PAYMENT_INPUT, method: 'cash' });

  expect(records.getRecord('invoices', 'invoice').status).toBe('sent');
});
