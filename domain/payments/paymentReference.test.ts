import { createGarageRecords, expectRejection } from '../../tests/support/garageFixtures';
import { CUSTOMER, OWNER } from '../../tests/support/jobFixtures';

const PAYMENT = {
  jobId: 'job',
  paymentId: 'first',
  method: 'card',
  amount: 10_000,
  reference: 'AB-1234',
};
const SECOND_PAYMENT = { ...PAYMENT, paymentId: 'second', reference: 'ab 1234' };
const REVERSAL = { paymentId: 'first', reason: 'Wrong job' };

async function createPaidRecords() {
  const records = await createGarageRecords('ready');
  await records.runCommand(OWNER, 'recordJobPayment', PAYMENT);
  return records;
}

describe('a confirmed reference', () => {
  it('cannot be recorded again in another spelling', async () => {
    const records = await createPaidRecords();

    await expectRejection(
      records.runCommand(OWNER, 'recordJobPayment', SECOND_PAYMENT),
      'payment_reference_used',
    );
  });

  it("cannot be confirmed on a customer's payment", async () => {
    const records = await createPaidRecords();
    await records.runCommand(CUSTOMER, 'recordJobPayment', SECOND_PAYMENT);

    await expectRejection(
      records.runCommand(OWNER, 'confirmPayment', { paymentId: 'second' }),
      'payment_reference_used',
    );
  });

  it('is free again after a reversal', async () => {
    const records = await createPaidRecords();
    await records.runCommand(OWNER, 'reversePayment', REVERSAL);

    await records.runCommand(OWNER, 'recordJobPayment', SECOND_PAYMENT);

    expect(records.getRecord('payments', 'second').status).toBe('confirmed');
  });
});

describe('reversePayment', () => {
  it('keeps the payment with its reason', async () => {
    const records = await createPaidRecords();

    await records.runCommand(OWNER, 'reversePayment', REVERSAL);

    expect(records.getRecord('payments', 'first')).toMatchObject({
      status: 'reversed',
      reversalReason: 'Wrong job',
    });
  });

  it('needs a reason', async () => {
    const records = await createPaidRecords();

    await expectRejection(
      records.runCommand(OWNER, 'reversePayment', { ...REVERSAL, reason: ' ' }),
      'invalid_input',
    );
  });

  it('is denied to the customer', async () => {
    const records = await createPaidRecords();

    await expectRejection(
      records.runCommand(CUSTOMER, 'reversePayment', REVERSAL),
      'permission_denied',
    );
  });
});
