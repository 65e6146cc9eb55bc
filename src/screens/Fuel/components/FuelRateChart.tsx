import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FuelLog, FuelPeriod } from '../../../../domain/fuel/buildFuelSeries';
import { findFuelTrend, type FuelTrend } from '../../../../domain/fuel/findFuelTrend';
import { getAverageFuelRate } from '../../../../domain/fuel/getAverageFuelRate';
import { TrendChart } from '../../../components/charts/TrendChart';
import { AppText } from '../../../components/content/AppText';
import { Pill } from '../../../components/content/Pill';
import { Banner } from '../../../components/feedback/Banner';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { getFuelEntryKind } from '../getFuelEntryKind';
import { useFuelMetric } from '../hooks/useFuelMetric';
import { usePeriodLabels } from '../hooks/usePeriodLabels';
import type { FuelChartProps } from './FuelCharts';

function ChangePill({
  change,
  period,
}: {
  change: NonNullable<FuelTrend['change']>;
  period: FuelPeriod;
}) {
  const { t } = useTranslation();
  const { formatShortName } = usePeriodLabels(period);
  const parameters = {
    percent: Math.abs(change.percent),
    period: formatShortName(change.startDate),
  };

  if (change.percent === 0) {
    return <Pill tone="neutral" label={t('fuel.sameAs', parameters)} />;
  }
  return change.percent < 0 ? (
    <Pill tone="success" icon="trending-down" label={t('fuel.lessThan', parameters)} />
  ) : (
    <Pill tone="warning" icon="trending-up" label={t('fuel.moreThan', parameters)} />
  );
}

function RateFigure({ log, label, value }: { log: FuelLog; label: string; value: number }) {
  const { formatRate, unit } = useFuelMetric(log);

  return (
    <View accessible>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="display">
        {formatRate(value)}
        <AppText variant="caption" color="muted">{` ${unit}`}</AppText>
      </AppText>
    </View>
  );
}

/** The latest rate, its change and its chart. Until there is a rate, it says how to get one. */
export function FuelRateChart({ log, buckets, period }: FuelChartProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { metric, formatRate, unit } = useFuelMetric(log);
  const { formatAxisLabel, formatName } = usePeriodLabels(period);
  const average = getAverageFuelRate(log);
  const trend = findFuelTrend(buckets, metric);

  if (!average) {
    return (
      <Banner
        tone="info"
        icon="analytics-outline"
        message={t(`fuel.${getFuelEntryKind(log)}.needsMore`)}
      />
    );
  }
  const estimateLabel = average.isEstimate && t('fuel.estimate');
  const averageText = t('fuel.averageValue', { value: `${formatRate(average.value)} ${unit}` });
  const captions = [trend && averageText, average.isEstimate && t('fuel.estimateHint')].filter(
    Boolean,
  );

  return (
    <>
      <Row gap="xs" justify="space-between" canWrap>
        <RateFigure
          log={log}
          label={joinDetails(
            trend ? formatName(trend.startDate) : t('fuel.average'),
            estimateLabel,
          )}
          value={(trend ?? average).value}
        />
        {trend?.change && <ChangePill change={trend.change} period={period} />}
      </Row>
      {trend && (
        <TrendChart
          points={buckets.map(bucket => ({
            label: formatAxisLabel(bucket.startDate),
            value: bucket[metric],
          }))}
          accessibilityLabel={joinDetails(
            formatName(trend.startDate),
            `${formatRate(trend.value)} ${unit}`,
          )}
          formatValue={formatQuantity}
        />
      )}
      <AppText variant="caption" color="muted">
        {captions.join(' ') || t('fuel.noRateInRange')}
      </AppText>
    </>
  );
}
