import { getOwnerScope } from '../../../domain/records/scopes';
import { defineEffect } from '../effects/defineEffect';
import { createNotifications } from '../notifications/createNotifications';

export const notifyPaymentStatus = defineEffect(
  'payments',
  async ({ before, after: payment }, context) => {
    const { status, amount, payerName } = payment;
    if (status === before?.status) {
      return [];
    }
    return payment.readScopes.flatMap(scope =>
      createNotifications(context, [scope], {
        type: `payment_${status}`,
        parameters:
          scope === getOwnerScope(payment.businessId) ? { payerName, amount } : { amount },
        subjectCollection: 'payments',
        subjectId: payment.id,
      }),
    );
  },
);
