import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import type { CommandContext } from '../commands/defineCommand';
import type { Payment } from './payment';

/** Loads a payment, and checks that it is pending and that the actor is its payee. */
export async function loadPendingPayment(
  paymentId: string,
  context: CommandContext,
): Promise<Payment> {
  const payment = await context.getRecord('payments', paymentId);

  assertBusinessOwner(context.actor, payment.businessId);
  if (payment.status !== 'pending') {
    throw new CommandError('payment_not_pending', { status: payment.status });
  }
  return payment;
}
