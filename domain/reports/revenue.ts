import { sumLineTotals } from '../billing/calculateTotals';
import type { LineItem } from '../billing/pricing';
import type { Payment, PaymentMethod } from '../payments/payment';
import { isInReportPeriod, type ReportPeriod } from './reportPeriod';

/** "unallocated" is money for a job that has no priced line yet. */
export const REVENUE_KINDS = ['labour', 'part', 'unallocated'] as const;
export type RevenueKind = (typeof REVENUE_KINDS)[number];

export interface RevenueEntry {
  payment: Payment;
  amountsByKind: Record<RevenueKind, number>;
}

/** Revenue is money received: confirmed payments, dated when they were made. */
export function filterReceivedPayments(payments: Payment[], period: ReportPeriod): Payment[] {
  return payments.filter(
    payment => payment.status === 'confirmed' && isInReportPeriod(payment.at, period),
  );
}

/** Splits amount in the ratio of the labour and part lines. The shares add up to amount. */
export function allocatePayment(amount: number, lines: LineItem[]): Record<RevenueKind, number> {
  const linesTotal = sumLineTotals(lines);
  if (linesTotal === 0) {
    return { labour: 0, part: 0, unallocated: amount };
  }
  const labourTotal = sumLineTotals(lines.filter(line => line.kind === 'labour'));
  const labour = Math.round(amount * (labourTotal / linesTotal));
  return { labour, part: amount - labour, unallocated: 0 };
}

export function summarizeRevenue(entries: RevenueEntry[]) {
  const amountsByMethod: Record<PaymentMethod, number> = { mobile_money: 0, card: 0, cash: 0 };
  const amountsByKind: Record<RevenueKind, number> = { labour: 0, part: 0, unallocated: 0 };
  let total = 0;

  for (const entry of entries) {
    total += entry.payment.amount;
    amountsByMethod[entry.payment.method] += entry.payment.amount;
    for (const kind of REVENUE_KINDS) {
      amountsByKind[kind] += entry.amountsByKind[kind];
    }
  }
  return { total, amountsByMethod, amountsByKind };
}
