import { getLastOrderEventTime, type Order } from '../../../domain/orders/order';
import type { RecordFilter } from '../../../domain/records/RecordReader';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';
import type { Page } from '../cache/Page';
import { removeDuplicateRecords } from '../cache/removeDuplicateRecords';

const CURRENT_VIEWS = ['draft', 'open', 'unpaid'] as const;

/** Returns every cart, open order and unpaid order, and the latest settled ones, newest first. */
export async function loadOrderPage(
  database: LocalDatabase,
  where: RecordFilter<'orders'>,
  minCount: number,
): Promise<Page<Order>> {
  const [{ items, hasMore }, ...currentOrders] = await Promise.all([
    database.queryPage('orders', { where, minCount, order: 'descending' }),
    ...CURRENT_VIEWS.map(view => database.queryRecords('orders', { view, where })),
  ]);
  const orders = removeDuplicateRecords([...currentOrders.flat(), ...items]);
  return { items: sortDescending(orders, getLastOrderEventTime), hasMore };
}
