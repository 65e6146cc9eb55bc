import { useTranslation } from 'react-i18next';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { Stat } from '../../../components/content/Stat';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { usePeriodLabels } from '../hooks/usePeriodLabels';
import type { FuelChartProps } from './FuelCharts';

export function FuelSpendCard({ buckets, period }: Omit<FuelChartProps, 'log'>) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { formatAxisLabel, formatName } = usePeriodLabels(period);
  const latestBucket = buckets.filter(bucket => bucket.spentAmount > 0).at(-1);

  if (!latestBucket) {
    return null;
  }
  const label = joinDetails(t('fuel.spent'), formatName(latestBucket.startDate));
  const spentText = formatMoney(latestBucket.spentAmount);

  return (
    <Card>
      <Row justify="space-between" align="flex-end">
        <Column flex={1}>
          <Stat label={label} value={spentText} />
        </Column>
        {latestBucket.costPerKm !== null && (
          <Stat
            align="right"
            label={t('fuel.costPerKm')}
            value={formatMoney(latestBucket.costPerKm)}
          />
        )}
      </Row>
      <ColumnChart
        points={buckets.map(bucket => ({
          label: formatAxisLabel(bucket.startDate),
          value: bucket.spentAmount,
        }))}
        highlightedIndex={buckets.indexOf(latestBucket)}
        accessibilityLabel={joinDetails(label, spentText)}
        formatValue={formatNumber}
      />
    </Card>
  );
}
