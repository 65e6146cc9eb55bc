import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getPeriodDates,
  getReportPeriod,
  type ReportUnit,
} from '../../../domain/reports/reportPeriod';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/screen/Screen';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLocalQuery } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import { loadSales } from '../../services/orders/loadSales';
import { PeriodStepper } from '../Reports/components/PeriodStepper';
import { BestSellersSection } from './components/BestSellersSection';
import { BuyerBalancesSection } from './components/BuyerBalancesSection';
import { CounterSalesSection } from './components/CounterSalesSection';
import { SalesChartCard } from './components/SalesChartCard';

const PERIOD_UNITS: ReportUnit[] = ['week', 'month'];

export function SalesReportScreen({ route }: RouteProps<'SalesReport'>) {
  const { businessId } = route.params;
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const [unit, setUnit] = useState<ReportUnit>('week');
  const [offset, setOffset] = useState(0);
  const dates = getPeriodDates(getReportPeriod(unit, currentTime, offset));
  const query = useLocalQuery(['sales', businessId, dates], ['orders', 'counterSales'], database =>
    loadSales(database, businessId, dates),
  );

  function selectUnit(selectedUnit: ReportUnit) {
    setUnit(selectedUnit);
    setOffset(0);
  }

  return (
    <Screen title={t('orders.report.title')}>
      <SegmentedControl<ReportUnit>
        options={PERIOD_UNITS.map(value => ({ value, label: t(`reports.units.${value}`) }))}
        value={unit}
        onChange={selectUnit}
      />
      <PeriodStepper periodUnit={unit} offset={offset} maxOffset={0} onChange={setOffset} />
      <QueryBoundary query={query}>
        {({ summary }) =>
          summary.bestSellers.length > 0 ? (
            <>
              <SalesChartCard summary={summary} dates={dates} />
              <BestSellersSection bestSellers={summary.bestSellers} />
            </>
          ) : (
            <Card>
              <EmptyState
                icon="bar-chart-outline"
                tone="neutral"
                title={t('orders.report.emptyTitle')}
                message={t('orders.report.emptyMessage')}
              />
            </Card>
          )
        }
      </QueryBoundary>
      <BuyerBalancesSection retailerId={businessId} />
      <CounterSalesSection sales={query.data?.counterSales ?? []} />
    </Screen>
  );
}
