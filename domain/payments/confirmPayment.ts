import { defineCommand } from '../commands/defineCommand';
import { updateRecord } from '../records/recordWrites';
import { assertPaymentReference, paymentInputSchema } from './createPayment';
import { loadPendingPayment } from './loadPendingPayment';

const inputSchema = paymentInputSchema.pick({ paymentId: true, reference: true });

export const confirmPayment = defineCommand(inputSchema, async (input, context) => {
  const payment = await loadPendingPayment(input.paymentId, context);
  const reference = input.reference ?? payment.reference;

  assertPaymentReference({ method: payment.method, reference });

  return [
    updateRecord('payments', payment, {
      status: 'confirmed',
      reference,
      takenBy: context.actor.id,
    }),
  ];
});
