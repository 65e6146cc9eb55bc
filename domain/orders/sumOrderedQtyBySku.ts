import { normalizeSku } from '../stock/part';
import type { Order } from './order';

/** The keys are results of normalizeSku. */
export function sumOrderedQtyBySku(orders: Order[]): Map<string, number> {
  const qtyBySku = new Map<string, number>();
  for (const line of orders.flatMap(order => order.lines)) {
    const sku = normalizeSku(line.sku);
    qtyBySku.set(sku, (qtyBySku.get(sku) ?? 0) + line.qty);
  }
  return qtyBySku;
}
