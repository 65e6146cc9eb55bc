import { createLineItem } from '../../dev/client/factories';
import {
  createJobRecords,
  CUSTOMER,
  MECHANIC,
  OWNER,
  PRICING,
} from '../../tests/support/jobFixtures';

const QUOTE_INPUT = { ...PRICING, jobId: 'job', quoteId: 'quote' };
const ANSWER_INPUT = { jobId: 'job', quoteId: 'quote', revision: 1 };
const INVOICE_INPUT = { ...PRICING, jobId: 'job', invoiceId: 'invoice' };

describe('sendQuote', () => {
  it.each([
    ['no lines', [], 'lines_empty'],
    ['a negative price', [createLineItem({ unitPrice: -1 })], 'invalid_input'],
    [
      'a total over the limit',
      [createLineItem({ qty: 2, unitPrice: 999_999_999 })],
      'total_too_large',
    ],
  ])('rejects %s', async (_description, lines, code) => {
    const records = await createJobRecords('requested');

    await expect(
      records.runCommand(OWNER, 'sendQuote', { ...QUOTE_INPUT, lines }),
    ).rejects.toMatchObject({ code });
  });

  it('is denied to a mechanic', async () => {
    const records = await createJobRecords('requested');

    await expect(records.runCommand(MECHANIC, 'sendQuote', QUOTE_INPUT)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('sends a declined quote again as its next revision', async () => {
    const records = await createJobRecords('quoted');
    await records.runCommand(CUSTOMER, 'declineQuote', ANSWER_INPUT);

    await records.runCommand(OWNER, 'sendQuote', QUOTE_INPUT);

    expect(records.getRecord('quotes', 'quote')).toMatchObject({ status: 'sent', revision: 2 });
  });
});

describe('approveQuote', () => {
  it('is denied to the garage', async () => {
    const records = await createJobRecords('quoted');

    await expect(records.runCommand(OWNER, 'approveQuote', ANSWER_INPUT)).rejects.toMatchObject({
      code: 'customer_approval_required',
    });
  });

  it('rejects an approval of an older revision', async () => {
    const records = await createJobRecords('quoted');
    await records.runCommand(OWNER, 'sendQuote', QUOTE_INPUT);

    await expect(records.runCommand(CUSTOMER, 'approveQuote', ANSWER_INPUT)).rejects.toMatchObject({
      code: 'quote_revision_mismatch',
    });
  });

  it('copies the lines to the job without prices', async () => {
    const records = await createJobRecords('approved');

    expect(Object.keys(records.getRecord('jobs', 'job').workLines[0]).sort()).toEqual([
      'description',
      'id',
      'kind',
      'partId',
      'qty',
    ]);
  });
});

describe('sendInvoice', () => {
  it('is rejected before the job is ready', async () => {
    const records = await createJobRecords('in_progress');

    await expect(records.runCommand(OWNER, 'sendInvoice', INVOICE_INPUT)).rejects.toMatchObject({
      code: 'job_not_ready',
    });
  });

  it('rejects a second invoice', async () => {
    const records = await createJobRecords('ready');
    await records.runCommand(OWNER, 'sendInvoice', INVOICE_INPUT);

    await expect(
      records.runCommand(OWNER, 'sendInvoice', { ...INVOICE_INPUT, invoiceId: 'second' }),
    ).rejects.toMatchObject({ code: 'invoice_exists' });
  });
});
