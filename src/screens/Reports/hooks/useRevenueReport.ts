import { getReportPeriod, type ReportUnit } from '../../../../domain/reports/reportPeriod';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLocalQuery } from '../../../hooks/useRecords';
import { loadRevenueReport } from '../../../services/jobs/loadRevenueReport';

export function useRevenueReport(businessId: string, unit: ReportUnit, offset: number) {
  const options = {
    businessId,
    unit,
    offset,
    todayStart: getReportPeriod('day', useCurrentTime()).start,
  };

  return useLocalQuery(
    ['revenueReport', options],
    ['jobs', 'quotes', 'invoices', 'payments'],
    database => loadRevenueReport(database, options),
  );
}

export type RevenueReportData = NonNullable<ReturnType<typeof useRevenueReport>['data']>;
