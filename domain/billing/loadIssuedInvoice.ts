import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import type { CommandContext } from '../commands/defineCommand';
import type { Invoice } from './invoice';

/** Loads an invoice, and checks that the actor owns its garage and that it is sent or paid. */
export async function loadIssuedInvoice(
  context: CommandContext,
  invoiceId: string,
): Promise<Invoice> {
  const invoice = await context.getRecord('invoices', invoiceId);

  assertBusinessOwner(context.actor, invoice.businessId);
  if (invoice.status === 'draft') {
    throw new CommandError('invalid_input', { field: 'invoiceId' });
  }
  if (invoice.status === 'void') {
    throw new CommandError('invoice_already_void');
  }
  return invoice;
}
