import { useTranslation } from 'react-i18next';
import type { FuelPeriod } from '../../../../domain/fuel/buildFuelSeries';
import { useFormatters } from '../../../hooks/useFormatters';

const AXIS_PATTERNS: Record<FuelPeriod, string> = {
  day: 'D',
  week: 'D/M',
  month: 'MMM',
  year: 'YYYY',
};

/** Each function takes the first date of a period. */
export function usePeriodLabels(period: FuelPeriod) {
  const { t } = useTranslation();
  const { formatPattern, formatDate } = useFormatters();

  const formatAxisLabel = (startDate: string) => formatPattern(startDate, AXIS_PATTERNS[period]);

  function formatShortName(startDate: string): string {
    return period === 'day' || period === 'week'
      ? formatPattern(startDate, 'D MMM')
      : formatAxisLabel(startDate);
  }

  function formatName(startDate: string): string {
    switch (period) {
      case 'day':
        return formatDate(startDate);
      case 'week':
        return t('fuel.weekOf', { date: startDate });
      case 'month':
        return formatPattern(startDate, 'MMMM YYYY');
      case 'year':
        return formatAxisLabel(startDate);
    }
  }

  return { formatAxisLabel, formatShortName, formatName };
}
