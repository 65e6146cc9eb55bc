import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildFuelSeries,
  FUEL_PERIODS,
  type FuelBucket,
  type FuelLog,
  type FuelPeriod,
} from '../../../../domain/fuel/buildFuelSeries';
import { Button } from '../../../components/controls/Button';
import { ChipRow } from '../../../components/controls/ChipRow';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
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
  const { buckets, hasEarlierPage } = useMemo(
    () => buildFuelSeries(log, period, pageIndex),
    [log, period, pageIndex],
  );

  function selectPeriod(selectedPeriod: FuelPeriod) {
    setPeriod(selectedPeriod);
    setPageIndex(0);
  }

  return (
    <Column gap="md">
      <Card>
        <FuelRateChart log={log} buckets={buckets} period={period} />
        <Column>
          <ChipRow
            parentPadding="lg"
            options={FUEL_PERIODS.map(value => ({ value, label: t(`fuel.periods.${value}`) }))}
            value={period}
            onChange={selectPeriod}
          />
          {(hasEarlierPage || pageIndex > 0) && (
            <Row justify="space-between">
              <Button
                variant="link"
                label={t('fuel.earlier')}
                isDisabled={!hasEarlierPage}
                onPress={() => setPageIndex(pageIndex + 1)}
              />
              <Button
                variant="link"
                label={t('fuel.later')}
                isDisabled={pageIndex === 0}
                onPress={() => setPageIndex(pageIndex - 1)}
              />
            </Row>
          )}
        </Column>
      </Card>
      <FuelSpendCard buckets={buckets} period={period} />
    </Column>
  );
}
