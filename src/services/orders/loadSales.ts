import {
  calculateBuyerBalances,
  summarizeSales,
  type BuyerBalance,
} from '../../../domain/orders/salesReport';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';

/** Reads the date indexes only, so its cost does not grow with the retailer's history. */
export async function loadSales(database: LocalDatabase, retailerId: string, dates: string[]) {
  const [orders, counterSales] = await Promise.all([
    Promise.all(
      dates.map(acceptedOn =>
        database.queryRecords('orders', { where: { acceptedOn, retailerId } }),
      ),
    ),
    Promise.all(
      dates.map(date =>
        database.queryRecords('counterSales', { where: { date, businessId: retailerId } }),
      ),
    ),
  ]);
  return {
    summary: summarizeSales(orders.flat(), counterSales.flat()),
    counterSales: sortDescending(counterSales.flat(), sale => sale.at),
  };
}

export async function loadBuyerBalances(
  database: LocalDatabase,
  retailerId: string,
): Promise<BuyerBalance[]> {
  const orders = await database.queryRecords('orders', { view: 'unpaid', where: { retailerId } });
  const entries = await Promise.all(
    orders.map(async order => ({
      order,
      payments: await database.queryRecords('payments', { where: { orderId: order.id } }),
    })),
  );
  return calculateBuyerBalances(entries);
}
