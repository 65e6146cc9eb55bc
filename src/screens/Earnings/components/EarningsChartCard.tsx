import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../../domain/delivery/trip';
import { sumTripFees } from '../../../../domain/earnings/retailerBalances';
import { splitEarnings } from '../../../../domain/earnings/splitEarnings';
import type { ReportPeriod, ReportUnit } from '../../../../domain/reports/reportPeriod';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { Stat } from '../../../components/content/Stat';
import { Card } from '../../../components/layout/Card';
import { useFormatters } from '../../../hooks/useFormatters';

interface EarningsChartCardProps {
  trips: Trip[];
  unit: ReportUnit;
  period: ReportPeriod;
}

export function EarningsChartCard({ trips, unit, period }: EarningsChartCardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPattern } = useFormatters();

  function formatInterval({ start, end }: ReportPeriod): string {
    if (unit === 'month') {
      return [...new Set([start, end - 1].map(time => formatPattern(time, 'D')))].join('–');
    }
    return formatPattern(start, unit === 'week' ? 'dd' : 'H[h]');
  }

  const points = splitEarnings(trips, unit, period).map(interval => ({
    label: formatInterval(interval),
    value: interval.amount,
  }));
  const amounts = points.map(point => point.value);

  return (
    <Card>
      <Stat
        size="display"
        label={t('earnings.tripCount', { count: trips.length })}
        value={formatMoney(sumTripFees(trips))}
      />
      {trips.length > 0 && (
        <ColumnChart
          points={points}
          highlightedIndex={amounts.indexOf(Math.max(...amounts))}
          formatValue={value => formatNumber(value)}
          accessibilityLabel={t('common.tabs.Earnings')}
        />
      )}
    </Card>
  );
}
