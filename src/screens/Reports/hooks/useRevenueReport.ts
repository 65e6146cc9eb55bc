import { sumPayments } from '../../../../domain/payments/calculateBalance';
import { getReportPeriod, type ReportUnit } from '../../../../domain/reports/reportPeriod';
import { filterReceivedPayments, summarizeRevenue } from '../../../../domain/reports/revenue';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLocalQuery } from '../../../hooks/useRecords';
import { loadRevenueEntries } from '../../../services/jobs/loadRevenueEntries';

const COLUMN_COUNTS: Record<ReportUnit, number> = { day: 7, week: 6, month: 6 };

/** The selected period's payments, and the totals of the page of periods that contains it. */
export function useRevenueReport(businessId: string, unit: ReportUnit, offset: number) {
  const todayStart = getReportPeriod('day', useCurrentTime()).start;
  const columnCount = COLUMN_COUNTS[unit];
  const selectedIndex = columnCount - 1 + (offset % columnCount);

  return useLocalQuery(
    ['revenueReport', businessId, todayStart, unit, offset],
    ['jobs', 'quotes', 'invoices', 'payments'],
    async database => {
      const payments = await database.queryRecords('payments', { where: { businessId } });
      const period = getReportPeriod(unit, todayStart, offset);
      const entries = await loadRevenueEntries(database, filterReceivedPayments(payments, period));
      const columns = Array.from({ length: columnCount }, (_, index) => {
        const columnPeriod = getReportPeriod(unit, todayStart, offset + index - selectedIndex);
        return {
          start: columnPeriod.start,
          amount: sumPayments(filterReceivedPayments(payments, columnPeriod), 'confirmed'),
        };
      });
      return { period, entries, columns, selectedIndex, ...summarizeRevenue(entries) };
    },
  );
}

export type RevenueReportData = NonNullable<ReturnType<typeof useRevenueReport>['data']>;
