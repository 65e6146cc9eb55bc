import { CommandError } from '../../../domain/commands/CommandError';
import { hasChangedLines, type OrderLine } from '../../../domain/orders/order';
import { buildBusinessParty, calculateOrderTotal } from '../../../domain/orders/orderWrites';
import { updateRecord } from '../../../domain/records/recordWrites';
import { partDescriptionSchema } from '../../../domain/stock/part';
import { incrementCounter } from '../account/incrementCounter';
import type { ServerContext } from '../commands/ServerContext';
import { defineEffect } from '../effects/defineEffect';

async function loadCurrentLine(
  line: OrderLine,
  retailerId: string,
  context: ServerContext,
): Promise<OrderLine> {
  const listing = await context.findRecord('listings', line.partId);
  if (listing?.retailerId !== retailerId) {
    return { ...line, isUnavailable: true };
  }
  return {
    ...line,
    ...partDescriptionSchema.parse(listing),
    unitPrice: listing.price,
    previousUnitPrice: listing.price === line.unitPrice ? null : line.unitPrice,
  };
}

/**
 * Replaces the lines and retailer details from the phone with the stored ones. When a price changed
 * or a listing is gone, the order returns to draft, and the retailer never reads it.
 */
export const verifySentOrder = defineEffect('orders', async ({ before, after: order }, context) => {
  if (before?.status !== 'draft' || order.status !== 'sent') {
    return [];
  }
  const retailer = await context.findRecord('businesses', order.retailerId);
  if (retailer?.kind !== 'retailer' || retailer.isClosed) {
    throw new CommandError('retailer_unavailable', { retailerId: order.retailerId });
  }

  const lines = await Promise.all(
    order.lines.map(line => loadCurrentLine(line, retailer.id, context)),
  );
  const changes = {
    lines,
    total: calculateOrderTotal(lines),
    retailer: buildBusinessParty(retailer),
  };
  if (hasChangedLines(changes)) {
    const { status, readScopes, cartKey, timeline } = before;
    return [updateRecord('orders', order, { ...changes, status, readScopes, cartKey, timeline })];
  }

  const number = await incrementCounter(context, retailer.id, 'orders');
  return [
    updateRecord('orders', order, {
      ...changes,
      number,
      retailerMobileMoneyCode: retailer.mobileMoneyCode,
    }),
  ];
});
