import { useTranslation } from 'react-i18next';
import type { SalesSummary } from '../../../../domain/orders/salesReport';
import { splitIntoBatches } from '../../../../domain/splitIntoBatches';
import { DAYS_PER_WEEK } from '../../../../domain/staff/weekDates';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { AmountRow } from '../../../components/content/AmountRow';
import { Stat } from '../../../components/content/Stat';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { useFormatters } from '../../../hooks/useFormatters';

interface SalesChartCardProps {
  summary: SalesSummary;
  dates: string[];
}

export function SalesChartCard({ summary, dates }: SalesChartCardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPattern } = useFormatters();
  const isWeek = dates.length === DAYS_PER_WEEK;

  // A month has one bar for each run of seven days.
  const points = splitIntoBatches(dates, isWeek ? 1 : DAYS_PER_WEEK).map(barDates => ({
    label: barDates
      .filter((_, index) => index === 0 || index === barDates.length - 1)
      .map(date => formatPattern(date, isWeek ? 'dd' : 'D'))
      .join('–'),
    value: barDates.reduce((sum, date) => sum + (summary.amountsByDate.get(date) ?? 0), 0),
  }));
  const amounts = points.map(point => point.value);

  return (
    <Card>
      <Stat
        size="display"
        label={t('orders.report.sold')}
        value={formatMoney(summary.totalAmount)}
      />
      <ColumnChart
        points={points}
        highlightedIndex={amounts.indexOf(Math.max(...amounts))}
        accessibilityLabel={points
          .map(point => `${point.label}: ${formatMoney(point.value)}`)
          .join(', ')}
        formatValue={value => formatNumber(value)}
      />
      <Divider />
      <AmountRow label={t('common.tabs.Orders')} value={formatMoney(summary.orderAmount)} />
      <AmountRow
        label={t('orders.report.counterSales')}
        value={formatMoney(summary.counterAmount)}
      />
    </Card>
  );
}
