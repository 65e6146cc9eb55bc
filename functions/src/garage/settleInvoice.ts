import { findIssuedInvoice } from '../../../domain/billing/invoice';
import { calculateBalance } from '../../../domain/payments/calculateBalance';
import { updateRecord, type RecordWrite } from '../../../domain/records/recordWrites';
import type { ServerContext } from '../commands/ServerContext';
import { defineEffect } from '../effects/defineEffect';

/** Links the job's payments to its invoice, and derives the invoice's paidAmount and status. */
async function settleInvoice(jobId: string, context: ServerContext): Promise<RecordWrite[]> {
  const invoice = findIssuedInvoice(await context.findRecords('invoices', { jobId }));
  if (!invoice) {
    return [];
  }
  const payments = await context.findRecords('payments', { jobId });
  const { paidAmount, dueAmount } = calculateBalance(invoice.total, payments);
  const status = dueAmount === 0 ? 'paid' : 'sent';

  const writes: RecordWrite[] = payments
    .filter(payment => payment.invoiceId !== invoice.id)
    .map(payment => updateRecord('payments', payment, { invoiceId: invoice.id }));
  if (invoice.paidAmount !== paidAmount || invoice.status !== status) {
    writes.push(updateRecord('invoices', invoice, { paidAmount, status }));
  }
  return writes;
}

export const settleNewInvoice = defineEffect('invoices', async ({ before, after }, context) =>
  before ? [] : settleInvoice(after.jobId, context),
);

export const settleInvoiceOnPayment = defineEffect('payments', async ({ after }, context) =>
  after.jobId ? settleInvoice(after.jobId, context) : [],
);
