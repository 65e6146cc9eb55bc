import { getLastOrderEventTime, type Order } from '../../../../domain/orders/order';
import type { Payment } from '../../../../domain/payments/payment';
import { getPeriodDates, getReportPeriod } from '../../../../domain/reports/reportPeriod';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLocalQuery } from '../../../hooks/useRecords';
import { loadBuyerBalances, loadSales } from '../../../services/orders/loadSales';
import { sortDescending } from '../../../utils/sortDescending';

export interface RetailerOverview {
  /** Oldest first, the order in which to serve them. */
  openOrders: Order[];
  pendingPayments: Payment[];
  soldThisWeekAmount: number;
  unpaidAmount: number;
}

/** Reads indexes only, so its cost does not grow with the retailer's history. */
export function useRetailerOverview(retailerId: string) {
  const dates = getPeriodDates(getReportPeriod('week', useCurrentTime()));

  return useLocalQuery(
    ['retailerOverview', retailerId, dates],
    ['orders', 'counterSales', 'payments'],
    async (database): Promise<RetailerOverview> => {
      const [openOrders, pendingPayments, sales, balances] = await Promise.all([
        database.queryRecords('orders', { view: 'open', where: { retailerId } }),
        database.queryRecords('payments', { view: 'pending', where: { businessId: retailerId } }),
        loadSales(database, retailerId, dates),
        loadBuyerBalances(database, retailerId),
      ]);
      return {
        openOrders: sortDescending(openOrders, getLastOrderEventTime).reverse(),
        pendingPayments: sortDescending(pendingPayments, payment => payment.at),
        soldThisWeekAmount: sales.summary.totalAmount,
        unpaidAmount: balances.reduce((sum, balance) => sum + balance.dueAmount, 0),
      };
    },
  );
}
