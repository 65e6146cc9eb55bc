import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toKigaliMoment } from '../../../domain/time/kigaliTime';
import { AppText } from '../../components/content/AppText';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/screen/Screen';
import { sizes } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalQuery } from '../../hooks/useRecords';
import type { RouteProps } from '../../navigation/routes';
import {
  getSalesPeriodDates,
  loadSales,
  type SalesPeriodUnit,
} from '../../services/orders/loadSales';
import { BestSellersSection } from './components/BestSellersSection';
import { BuyerBalancesSection } from './components/BuyerBalancesSection';
import { CounterSalesSection } from './components/CounterSalesSection';
import { SalesChartCard } from './components/SalesChartCard';

const PERIOD_UNITS: SalesPeriodUnit[] = ['isoWeek', 'month'];

export function SalesReportScreen({ route }: RouteProps<'SalesReport'>) {
  const { businessId } = route.params;
  const { t } = useTranslation();
  const { formatDate, formatPattern } = useFormatters();
  const currentTime = useCurrentTime();
  const [unit, setUnit] = useState<SalesPeriodUnit>('isoWeek');
  const [selectedTime, setSelectedTime] = useState(currentTime);
  const startTime = toKigaliMoment(selectedTime).startOf(unit).valueOf();
  const endTime = toKigaliMoment(selectedTime).endOf(unit).valueOf();
  const dates = getSalesPeriodDates(selectedTime, unit);
  const query = useLocalQuery(['sales', businessId, dates], ['orders', 'counterSales'], database =>
    loadSales(database, businessId, dates),
  );

  return (
    <Screen title={t('orders.report.title')}>
      <SegmentedControl<SalesPeriodUnit>
        options={PERIOD_UNITS.map(value => ({ value, label: t(`orders.report.units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          tone="neutral"
          accessibilityLabel={t('common.previous')}
          onPress={() => setSelectedTime(startTime - 1)}
        />
        <AppText variant="subheading" align="center">
          {unit === 'month'
            ? formatPattern(startTime, 'MMMM YYYY')
            : `${formatDate(startTime)} – ${formatDate(endTime)}`}
        </AppText>
        <View style={styles.nextButton}>
          {endTime < currentTime && (
            <IconButton
              icon="chevron-forward"
              tone="neutral"
              accessibilityLabel={t('common.next')}
              onPress={() => setSelectedTime(endTime + 1)}
            />
          )}
        </View>
      </Row>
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

const styles = StyleSheet.create({ nextButton: { width: sizes.touchTarget } });
