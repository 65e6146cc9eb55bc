import { createGarageRecords, expectRejection } from '../../tests/support/garageFixtures';
import { CUSTOMER, OWNER, PRICING } from '../../tests/support/jobFixtures';

const REISSUE = {
  ...PRICING,
  discount: 2000,
  jobId: 'job',
  invoiceId: 'second',
  voidedInvoiceId: 'first',
  voidReason: 'Discount omitted',
};

async function createInvoicedRecords() {
  const records = await createGarageRecords('ready');
  await records.runCommand(OWNER, 'sendInvoice', { ...PRICING, jobId: 'job', invoiceId: 'first' });
  return records;
}

describe('reissueInvoice', () => {
  it('voids the sent invoice without changing its total', async () => {
    const records = await createInvoicedRecords();

    await records.runCommand(OWNER, 'reissueInvoice', REISSUE);

    expect(records.findRecords('invoices')).toMatchObject([
      { id: 'first', status: 'void', total: 23_600 },
      { id: 'second', status: 'sent', total: 21_240 },
    ]);
  });

  it('replaces an invoice only once', async () => {
    const records = await createInvoicedRecords();
    await records.runCommand(OWNER, 'reissueInvoice', REISSUE);

    await expectRejection(
      records.runCommand(OWNER, 'reissueInvoice', { ...REISSUE, invoiceId: 'third' }),
      'invoice_already_void',
    );
  });

  it('is denied to the customer', async () => {
    const records = await createInvoicedRecords();

    await expectRejection(
      records.runCommand(CUSTOMER, 'reissueInvoice', REISSUE),
      'permission_denied',
    );
  });
});

describe('setEbmReceiptNumber', () => {
  const input = { invoiceId: 'first', ebmReceiptNumber: '12/34' };

  it('changes the sent invoice without issuing another', async () => {
    const records = await createInvoicedRecords();

    await records.runCommand(OWNER, 'setEbmReceiptNumber', input);

    expect(records.findRecords('invoices')).toMatchObject([
      { id: 'first', status: 'sent', ebmReceiptNumber: '12/34' },
    ]);
  });

  it('rejects a void invoice', async () => {
    const records = await createInvoicedRecords();
    await records.runCommand(OWNER, 'reissueInvoice', REISSUE);

    await expectRejection(
      records.runCommand(OWNER, 'setEbmReceiptNumber', input),
      'invoice_already_void',
    );
  });

  it('is denied to the customer', async () => {
    const records = await createInvoicedRecords();

    await expectRejection(
      records.runCommand(CUSTOMER, 'setEbmReceiptNumber', input),
      'permission_denied',
    );
  });
});
