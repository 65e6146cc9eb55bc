import { sumPayments } from '../../../domain/payments/calculateBalance';
import type { Payment } from '../../../domain/payments/payment';
import {
  getPeriodDates,
  getReportPeriod,
  type ReportPeriod,
  type ReportUnit,
} from '../../../domain/reports/reportPeriod';
import { filterReceivedPayments, summarizeRevenue } from '../../../domain/reports/revenue';
import { LocalDatabase } from '../cache/LocalDatabase';
import { loadRevenueEntries } from './loadRevenueEntries';

const COLUMN_COUNTS: Record<ReportUnit, number> = { day: 7, week: 6, month: 6 };

interface RevenueReportOptions {
  businessId: string;
  unit: ReportUnit;
  todayStart: number;
  /** 0 is the current period, and -1 the one before. */
  offset: number;
}

/** Reads the date indexes of the period, and none of the garage's other payments. */
async function loadReceivedPayments(
  database: LocalDatabase,
  businessId: string,
  period: ReportPeriod,
): Promise<Payment[]> {
  const payments = await Promise.all(
    getPeriodDates(period).map(date =>
      database.queryRecords('payments', { where: { date, businessId } }),
    ),
  );
  return filterReceivedPayments(payments.flat(), period);
}

/** Returns the selected period's payments, and the totals of the page of periods that contains it. */
export async function loadRevenueReport(
  database: LocalDatabase,
  { businessId, unit, todayStart, offset }: RevenueReportOptions,
) {
  const columnCount = COLUMN_COUNTS[unit];
  const selectedIndex = columnCount - 1 + (offset % columnCount);
  const columns = await Promise.all(
    Array.from({ length: columnCount }, async (_, index) => {
      const columnPeriod = getReportPeriod(unit, todayStart, offset + index - selectedIndex);
      return {
        start: columnPeriod.start,
        amount: sumPayments(
          await loadReceivedPayments(database, businessId, columnPeriod),
          'confirmed',
        ),
      };
    }),
  );
  const period = getReportPeriod(unit, todayStart, offset);
  const entries = await loadRevenueEntries(
    database,
    await loadReceivedPayments(database, businessId, period),
  );
  return { period, entries, columns, selectedIndex, ...summarizeRevenue(entries) };
}
