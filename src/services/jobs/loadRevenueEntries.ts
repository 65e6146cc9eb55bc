import { getApprovedPricing } from '../../../domain/billing/approvedPricing';
import type { Payment } from '../../../domain/payments/payment';
import { allocatePayment, type RevenueEntry } from '../../../domain/reports/revenue';
import { sortDescending } from '../../utils/sortDescending';
import { LocalDatabase } from '../cache/LocalDatabase';
import { loadJobRecords, type JobRecords } from './loadJobRecords';

export interface JobRevenueEntry extends RevenueEntry {
  records: JobRecords | null;
}

/** Splits each payment by the lines of its job's invoice, or of its quotes before there is one. */
export function loadRevenueEntries(
  database: LocalDatabase,
  payments: Payment[],
): Promise<JobRevenueEntry[]> {
  return Promise.all(
    sortDescending(payments, payment => -payment.at).map(async payment => {
      const records = payment.jobId ? await loadJobRecords(database, payment.jobId) : null;
      const pricing =
        records && (records.invoice ?? getApprovedPricing(records.quotes) ?? records.quote);
      return {
        payment,
        records,
        amountsByKind: allocatePayment(payment.amount, pricing?.lines ?? []),
      };
    }),
  );
}
