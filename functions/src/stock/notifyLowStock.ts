import { getOwnerScope } from '../../../domain/records/scopes';
import { isLowStock } from '../../../domain/stock/part';
import { defineEffect } from '../effects/defineEffect';
import { createNotification } from '../notifications/createNotifications';

/** A count or an import notifies nobody: the owner has just entered the quantity. */
export const notifyLowStock = defineEffect(
  'stockMovements',
  async ({ before, after: movement }, context) => {
    if (before || movement.reason === 'counted') {
      return [];
    }
    const part = await context.getRecord('parts', movement.partId);
    const wasLow = isLowStock({ ...part, qty: part.qty - movement.delta });
    if (wasLow || !isLowStock(part)) {
      return [];
    }

    // The owner is told of their own sales too, because a low level is a side effect of the action.
    return [
      createNotification(context, getOwnerScope(part.businessId), {
        type: 'part_low_stock',
        parameters: { partName: part.name, qty: part.qty },
        subjectCollection: 'parts',
        subjectId: part.id,
      }),
    ];
  },
);
