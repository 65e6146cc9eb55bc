import { z } from 'zod';
import { assertBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import { defineCommand } from '../commands/defineCommand';
import { idSchema, noteSchema } from '../records/fieldSchemas';
import { updateRecord } from '../records/recordWrites';

export const paymentReversalSchema = z.object({ paymentId: idSchema, reason: noteSchema.min(1) });

/** The payment stays in the books, and no longer counts. Its reference can be confirmed again. */
export const reversePayment = defineCommand(paymentReversalSchema, async (input, context) => {
  const payment = await context.getRecord('payments', input.paymentId);

  assertBusinessOwner(context.actor, payment.businessId);
  if (payment.status !== 'confirmed') {
    throw new CommandError('payment_not_confirmed', { status: payment.status });
  }

  return [updateRecord('payments', payment, { status: 'reversed', reversalReason: input.reason })];
});
