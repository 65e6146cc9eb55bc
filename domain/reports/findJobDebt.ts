import { findExpectedTotal } from '../billing/approvedPricing';
import { findIssuedInvoice, type Invoice } from '../billing/invoice';
import type { Quote } from '../billing/quote';
import type { Job } from '../jobs/job';
import { calculateBalance } from '../payments/calculateBalance';
import type { Payment } from '../payments/payment';
import { toKigaliMoment } from '../time/kigaliTime';

export interface JobDebt {
  /** The job's id. */
  id: string;
  job: Job;
  /** null for a job that was completed without an invoice. */
  invoice: Invoice | null;
  total: number;
  dueAmount: number;
  owedSince: number;
}

interface DebtSource {
  job: Job;
  quotes: Quote[];
  invoices: Invoice[];
  payments: Payment[];
}

/**
 * Returns what is owed on an invoiced or completed job, or null when nothing is. It is computed
 * from the payments rather than invoice.paidAmount, so that cash taken offline counts.
 */
export function findJobDebt({ job, quotes, invoices, payments }: DebtSource): JobDebt | null {
  const invoice = findIssuedInvoice(invoices);
  const total = findExpectedTotal(invoice, quotes) ?? 0;
  const { dueAmount } = calculateBalance(total, payments);
  // Void invoices count here, so that a reissue does not reset the debt's age.
  const owedSince = Math.min(
    job.completedAt ?? Infinity,
    ...invoices.map(({ issuedAt }) => issuedAt),
  );

  return dueAmount > 0 && owedSince !== Infinity
    ? { id: job.id, job, invoice, total, dueAmount, owedSince }
    : null;
}

export function sumDebts(debts: JobDebt[]): number {
  return debts.reduce((sum, debt) => sum + debt.dueAmount, 0);
}

/** Counts Kigali calendar days. */
export function getDebtAgeDays(debt: JobDebt, currentTime: number): number {
  return Math.max(
    0,
    toKigaliMoment(currentTime).diff(toKigaliMoment(debt.owedSince).startOf('day'), 'days'),
  );
}
