import { z } from 'zod';
import { isBusinessOwner } from '../commands/authorization';
import { CommandError } from '../commands/CommandError';
import type { CommandContext } from '../commands/defineCommand';
import { idSchema } from '../records/fieldSchemas';
import { createRecord, type TypedRecordWrite } from '../records/recordWrites';
import { getKigaliDate } from '../time/kigaliTime';
import { paymentSchema, type Payment } from './payment';
import { getReferenceKey } from './paymentReference';

export const paymentInputSchema = z.object({
  paymentId: idSchema,
  method: paymentSchema.shape.method,
  amount: paymentSchema.shape.amount,
  reference: paymentSchema.shape.reference.default(null),
});
export type PaymentInput = z.infer<typeof paymentInputSchema>;

type PaymentSubject = Pick<
  Payment,
  'businessId' | 'jobId' | 'orderId' | 'payerName' | 'readScopes'
>;

/** Mobile money and card payments are confirmed against the provider's reference. */
function isReferenceMissing(payment: Pick<Payment, 'method' | 'reference'>): boolean {
  return payment.method !== 'cash' && !getReferenceKey(payment.reference);
}

export function assertPaymentReference(payment: Pick<Payment, 'method' | 'reference'>): void {
  if (isReferenceMissing(payment)) {
    throw new CommandError('payment_reference_required', { method: payment.method });
  }
}

/** A payment that the payee records is confirmed at once; the payer's is pending. */
export function createPayment(
  context: CommandContext,
  subject: PaymentSubject,
  input: PaymentInput,
): TypedRecordWrite<'payments'> {
  const isPayee = isBusinessOwner(context.actor, subject.businessId);
  if (isPayee) {
    assertPaymentReference(input);
  }

  return createRecord('payments', {
    ...subject,
    id: input.paymentId,
    invoiceId: null,
    method: input.method,
    amount: input.amount,
    reference: input.reference,
    referenceKey: getReferenceKey(input.reference),
    reversalReason: null,
    status: isPayee ? 'confirmed' : 'pending',
    takenBy: isPayee ? context.actor.id : null,
    at: context.occurredAt,
    date: getKigaliDate(context.occurredAt),
  });
}
