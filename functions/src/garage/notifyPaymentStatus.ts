import { defineEffect } from '../effects/defineEffect';
import { createNotifications } from '../notifications/createNotifications';

export const notifyPaymentStatus = defineEffect(
  'payments',
  async ({ before, after: payment }, context) => {
    if (before?.status === payment.status) {
      return [];
    }
    return createNotifications(context, payment.readScopes, {
      type: `payment_${payment.status}`,
      parameters: { amount: payment.amount, method: payment.method },
      subjectCollection: 'payments',
      subjectId: payment.id,
    });
  },
);
