import { z } from 'zod';
import { defineCommand } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';
import { ebmReceiptNumberSchema } from './invoice';
import { loadIssuedInvoice } from './loadIssuedInvoice';

const inputSchema = z.object({
  invoiceId: idSchema,
  ebmReceiptNumber: ebmReceiptNumberSchema.nullable(),
});

/** The EBM receipt is usually issued on payment, so its number changes without a reissue. */
export const setEbmReceiptNumber = defineCommand(inputSchema, async (input, context) => {
  const invoice = await loadIssuedInvoice(context, input.invoiceId);

  return [updateRecord('invoices', invoice, { ebmReceiptNumber: input.ebmReceiptNumber })];
});
