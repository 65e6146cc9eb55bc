import { calculateLineTotal } from '../billing/calculateTotals';
import { calculateBalance } from '../payments/calculateBalance';
import type { Payment } from '../payments/payment';
import type { CounterSale, SaleLine } from '../stock/counterSale';
import type { Order, OrderParty } from './order';
import { getBuyerScope } from './orderAccess';
import { isSoldOrderStatus } from './orderStatus';

export interface BestSeller {
  partId: string;
  name: string;
  qty: number;
  amount: number;
}

export interface SalesSummary {
  totalAmount: number;
  orderAmount: number;
  counterAmount: number;
  amountsByDate: Map<string, number>;
  /** Highest amount first. */
  bestSellers: BestSeller[];
}

export interface BuyerBalance {
  buyerScope: string;
  buyer: OrderParty;
  dueAmount: number;
  orders: Order[];
}

function sumTotals(sales: { total: number }[]): number {
  return sales.reduce((sum, sale) => sum + sale.total, 0);
}

function rankBestSellers(lines: SaleLine[]): BestSeller[] {
  const sellersByPartId = new Map<string, BestSeller>();
  for (const line of lines) {
    const { partId, name } = line;
    const { qty = 0, amount = 0 } = sellersByPartId.get(partId) ?? {};
    sellersByPartId.set(partId, {
      partId,
      name,
      qty: qty + line.qty,
      amount: amount + calculateLineTotal(line),
    });
  }
  return [...sellersByPartId.values()].sort((first, second) => second.amount - first.amount);
}

/** Leaves out orders that are unanswered, rejected or cancelled, and returned counter sales. */
export function summarizeSales(orders: Order[], counterSales: CounterSale[]): SalesSummary {
  const orderSales = orders.flatMap(({ status, acceptedOn, lines, total }) =>
    acceptedOn && isSoldOrderStatus(status) ? [{ date: acceptedOn, lines, total }] : [],
  );
  const keptCounterSales = counterSales.filter(sale => !sale.isReturned);
  const sales = [...orderSales, ...keptCounterSales];

  const amountsByDate = new Map<string, number>();
  for (const { date, total } of sales) {
    amountsByDate.set(date, (amountsByDate.get(date) ?? 0) + total);
  }
  return {
    totalAmount: sumTotals(sales),
    orderAmount: sumTotals(orderSales),
    counterAmount: sumTotals(keptCounterSales),
    amountsByDate,
    bestSellers: rankBestSellers(sales.flatMap(sale => sale.lines)),
  };
}

/** Returns what each buyer owes, highest first. It sums payments, so cash taken offline counts. */
export function calculateBuyerBalances(
  entries: { order: Order; payments: Payment[] }[],
): BuyerBalance[] {
  const balancesByScope = new Map<string, BuyerBalance>();
  for (const { order, payments } of entries) {
    const { dueAmount } = calculateBalance(order.total, payments);
    if (dueAmount > 0 && isSoldOrderStatus(order.status)) {
      const buyerScope = getBuyerScope(order);
      const balance = balancesByScope.get(buyerScope) ?? {
        buyerScope,
        buyer: order.buyer,
        dueAmount: 0,
        orders: [],
      };
      balance.dueAmount += dueAmount;
      balance.orders.push(order);
      balancesByScope.set(buyerScope, balance);
    }
  }
  return [...balancesByScope.values()].sort((first, second) => second.dueAmount - first.dueAmount);
}
