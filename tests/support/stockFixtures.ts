import { buildOrderLine } from '../../domain/orders/orderWrites';
import { getPartId } from '../../domain/stock/part';
import { buildEmptyPart } from '../../domain/stock/stockWrites';
import { InMemoryRecords } from './InMemoryRecords';
import { createActor, CUSTOMER } from './jobFixtures';

export const RETAILER = createActor('retailer', 'Josiane', ['owner:shop', 'staff:shop']);

export const PAD_FIELDS = { sku: 'BP-0465', name: 'Brake pad set', price: 5000 };
export const GARAGE_PAD_ID = getPartId('garage', PAD_FIELDS.sku);
export const SHOP_PAD_ID = getPartId('shop', PAD_FIELDS.sku);

export function createCartInput(qty, overrides = {}) {
  return {
    newOrderId: 'order',
    garageId: null,
    retailerId: 'shop',
    retailer: { name: 'Nyabugogo Spares', phone: '+250788000300', landmark: null, position: null },
    lines: [buildOrderLine(buildEmptyPart('shop', PAD_FIELDS), qty)],
    ...overrides,
  };
}

const COMMANDS_BY_STATUS = {
  draft: [CUSTOMER, 'updateCart', createCartInput(2)],
  sent: [
    CUSTOMER,
    'sendOrder',
    { orderId: 'order', expectedTotal: 10_000, fulfilment: 'collection' },
  ],
  accepted: [RETAILER, 'acceptOrder', { orderId: 'order' }],
  packed: [RETAILER, 'packOrder', { orderId: 'order' }],
  delivered: [RETAILER, 'completeOrder', { orderId: 'order' }],
};

/** Returns InMemoryRecords that hold order "order", for 2 of the shop's 5 pads, in the given status. */
export async function createOrderRecords(status) {
  const records = new InMemoryRecords();
  await records.runCommand(RETAILER, 'createPart', { ...PAD_FIELDS, businessId: 'shop', qty: 5 });
  const statuses = Object.keys(COMMANDS_BY_STATUS);
  for (const step of statuses.slice(0, statuses.indexOf(status) + 1)) {
    await records.runCommand(...COMMANDS_BY_STATUS[step]);
  }
  return records;
}
