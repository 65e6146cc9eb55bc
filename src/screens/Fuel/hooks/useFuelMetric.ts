import { useTranslation } from 'react-i18next';
import type { FuelLog } from '../../../../domain/fuel/buildFuelSeries';
import type { FuelMetric } from '../../../../domain/fuel/findFuelTrend';
import { useFormatters } from '../../../hooks/useFormatters';

interface FuelMetricFormat {
  metric: FuelMetric;
  unit: string;
  formatRate(value: number): string;
}

/** The rate that a vehicle is measured by: L/100 km, or cost per km when it is electric. */
export function useFuelMetric({ isElectric }: FuelLog): FuelMetricFormat {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return {
    metric: isElectric ? 'costPerKm' : 'litresPer100Km',
    unit: t(isElectric ? 'fuel.charge.unit' : 'fuel.fillUp.unit'),
    formatRate: value => formatNumber(value, 1),
  };
}
