import { assertReferenceUnused } from '../../../domain/payments/paymentReference';
import { defineEffect } from '../effects/defineEffect';

/** Covers every command that confirms a payment, for a job or an order. */
export const rejectDuplicateReference = defineEffect(
  'payments',
  async ({ before, after: payment }, context) => {
    if (before?.status !== 'confirmed') {
      await assertReferenceUnused(context, payment);
    }
    return [];
  },
);
