import { findPartBySku } from '../../../domain/stock/findPartBySku';
import { partDescriptionSchema } from '../../../domain/stock/part';
import { buildEmptyPart, moveStock, setPartCost } from '../../../domain/stock/stockWrites';
import { defineEffect, type RecordChange } from '../effects/defineEffect';

export function isOrderArrival({ before, after }: RecordChange<'orders'>): boolean {
  return after.status === 'delivered' && before?.status !== 'delivered';
}

/** Adds a delivered order to the garage's stock, by SKU. A new part starts at the price paid. */
export const receiveOrderStock = defineEffect('orders', async (change, context) => {
  const { id: orderId, garageId, lines } = change.after;
  if (!garageId || !isOrderArrival(change)) {
    return [];
  }

  const writes = await Promise.all(
    lines.map(async (line, index) => {
      const existingPart = await findPartBySku(context, garageId, line.sku);
      const fields = { ...partDescriptionSchema.parse(line), price: line.unitPrice };
      const part =
        existingPart && !existingPart.isArchived
          ? existingPart
          : buildEmptyPart(garageId, fields, existingPart);
      return [
        ...moveStock(context, part, {
          id: `${orderId}_received_${index}`,
          delta: line.qty,
          reason: 'received',
          orderId,
        }),
        ...(await setPartCost(context, part, line.unitPrice)),
      ];
    }),
  );
  return writes.flat();
});
