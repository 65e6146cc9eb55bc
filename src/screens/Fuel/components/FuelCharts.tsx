import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildFuelSeries,
  FUEL_PERIODS,
  type FuelBucket,
  type FuelLog,
  type FuelPeriod,
} from '../../../../domain/fuel/buildFuelSeries';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { ChartPager } from './ChartPager';
import { FuelRateChart } from './FuelRateChart';
import { FuelSpendCard } from './FuelSpendCard';

export interface FuelChartProps {
  log: FuelLog;
  buckets: FuelBucket[];
  period: FuelPeriod;
}

export function FuelCharts({ log }: { log: FuelLog }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<FuelPeriod>('month');
  const [pageIndex, setPageIndex] = useState(0);
  const series = useMemo(() => buildFuelSeries(log, period, pageIndex), [log, period, pageIndex]);

  function selectPeriod(selectedPeriod: FuelPeriod) {
    setPeriod(selectedPeriod);
    setPageIndex(0);
  }

  return (
    <Column gap="md">
      <Card>
        <FuelRateChart log={log} buckets={series.buckets} period={period} />
        <Column gap="sm">
          <SegmentedControl
            options={FUEL_PERIODS.map(value => ({ value, label: t(`fuel.periods.${value}`) }))}
            value={period}
            onChange={selectPeriod}
          />
          <ChartPager series={series} pageIndex={pageIndex} onChange={setPageIndex} />
        </Column>
      </Card>
      <FuelSpendCard buckets={series.buckets} period={period} />
    </Column>
  );
}
