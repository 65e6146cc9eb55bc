import { defineCommand } from '../commands/defineCommand';
import { updateRecord } from '../records/recordWrites';
import { assertPaymentReference, paymentInputSchema } from './createPayment';
import { loadPendingPayment } from './loadPendingPayment';
import { assertReferenceUnused, getReferenceKey } from './paymentReference';

const inputSchema = paymentInputSchema.pick({ paymentId: true, reference: true });

export const confirmPayment = defineCommand(inputSchema, async (input, context) => {
  const payment = await loadPendingPayment(input.paymentId, context);
  const reference = input.reference ?? payment.reference;
  const write = updateRecord('payments', payment, {
    status: 'confirmed',
    reference,
    referenceKey: getReferenceKey(reference),
    takenBy: context.actor.id,
  });

  assertPaymentReference(write.record);
  await assertReferenceUnused(context, write.record);

  return [write];
});
