import { defineCommand } from '../commands/defineCommand';
import { upsertRecord } from '../records/recordWrites';
import { buildDraftFields, findDraft } from './billDrafts';
import { invoiceInputSchema } from './createInvoice';
import { loadInvoiceableJob } from './loadInvoiceableJob';

/** Creates or replaces the draft of the job's invoice. A draft has no number. */
export const saveInvoiceDraft = defineCommand(invoiceInputSchema, async (input, context) => {
  const { job, invoices } = await loadInvoiceableJob(context, input.jobId);
  const draft = findDraft(invoices);

  return [
    upsertRecord('invoices', draft, {
      ...buildDraftFields(context, job, input),
      id: draft?.id ?? input.invoiceId,
      number: null,
      paidAmount: 0,
      businessTin: null,
      customerTin: input.customerTin,
      ebmReceiptNumber: input.ebmReceiptNumber,
      voidReason: null,
    }),
  ];
});
