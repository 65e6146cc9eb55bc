import { buildListing } from '../../domain/marketplace/listing';
import { ORDER_STEPS, type Fulfilment, type OrderStatus } from '../../domain/orders/orderStatus';
import {
  buildBusinessParty,
  buildOrderLine,
  calculateOrderTotal,
} from '../../domain/orders/orderWrites';
import { getPartId } from '../../domain/stock/part';
import { createId } from '../../src/utils/createId';
import { HeadlessClient } from './HeadlessClient';
import type { BusinessClient } from './stockFactories';

export interface OrderOptions {
  buyer: HeadlessClient;
  /** Omitted when the buyer is a customer. */
  garageId?: string;
  shop: BusinessClient;
  qtyBySku: Record<string, number>;
  fulfilment?: Fulfilment;
  jobId?: string;
  /** Called before each step after the cart. The seed moves the clocks here. */
  onStep?(stepIndex: number): void;
}

const RETAILER_COMMANDS: Partial<
  Record<OrderStatus, 'acceptOrder' | 'packOrder' | 'shipOrder' | 'completeOrder'>
> = {
  accepted: 'acceptOrder',
  packed: 'packOrder',
  out_for_delivery: 'shipOrder',
  delivered: 'completeOrder',
};

/** Takes a new order through the real commands, up to and including lastStatus. Returns its id. */
export async function runOrder(options: OrderOptions, lastStatus: OrderStatus): Promise<string> {
  const { buyer, garageId = null, shop, fulfilment = 'collection', jobId } = options;
  const orderId = createId();
  const retailer = buildBusinessParty(
    await shop.owner.waitForRecord('businesses', shop.businessId),
  );
  const lines = await Promise.all(
    Object.entries(options.qtyBySku).map(async ([sku, qty]) => {
      const part = await shop.owner.waitForRecord('parts', getPartId(shop.businessId, sku));
      return buildOrderLine(buildListing(part), qty);
    }),
  );
  await buyer.runCommand('updateCart', {
    newOrderId: orderId,
    garageId,
    retailerId: shop.businessId,
    retailer,
    lines,
  });

  const steps = ORDER_STEPS[fulfilment];
  for (const [stepIndex, status] of steps.slice(0, steps.indexOf(lastStatus) + 1).entries()) {
    options.onStep?.(stepIndex);
    const commandName = RETAILER_COMMANDS[status];
    if (commandName) {
      await shop.owner.runCommand(commandName, { orderId });
    } else {
      await buyer.runCommand('sendOrder', {
        orderId,
        fulfilment,
        expectedTotal: calculateOrderTotal(lines),
        linkedJobId: jobId,
      });
    }
    await Promise.all(
      [buyer, shop.owner].map(client => client.waitForRecord('orders', orderId, { status })),
    );
  }
  return orderId;
}
