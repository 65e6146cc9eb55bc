import { LocalDatabase } from '../cache/LocalDatabase';

/** Counts the work and money that are still open between the account and other people. */
export async function loadOpenCommitments(database: LocalDatabase) {
  const [jobs, orders, trips, unpaidInvoices, unpaidOrders] = await Promise.all([
    database.queryRecords('jobs', { view: 'open' }),
    database.queryRecords('orders', { view: 'open' }),
    database.queryRecords('trips', { view: 'active' }),
    database.queryRecords('invoices', { view: 'unpaid' }),
    database.queryRecords('orders', { view: 'unpaid' }),
  ]);
  return {
    jobCount: jobs.length,
    orderCount: orders.length,
    tripCount: trips.length,
    unpaidAmount: [...unpaidInvoices, ...unpaidOrders].reduce(
      (sum, bill) => sum + bill.total - bill.paidAmount,
      0,
    ),
  };
}
