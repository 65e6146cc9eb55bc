import { updateRecord } from '../../../domain/records/recordWrites';
import { incrementCounter } from '../account/incrementCounter';
import { defineEffect } from '../effects/defineEffect';

export const assignInvoiceNumber = defineEffect('invoices', async ({ after: invoice }, context) => {
  if (invoice.number !== null || invoice.status === 'draft') {
    return [];
  }
  const number = await incrementCounter(context, invoice.businessId, 'invoices');
  return [updateRecord('invoices', invoice, { number })];
});
