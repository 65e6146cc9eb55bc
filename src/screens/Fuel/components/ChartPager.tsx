import { useTranslation } from 'react-i18next';
import type { FuelSeries } from '../../../../domain/fuel/buildFuelSeries';
import { Pager } from '../../../components/controls/Pager';

interface ChartPagerProps {
  series: FuelSeries;
  /** 0 is the latest page. */
  pageIndex: number;
  onChange(pageIndex: number): void;
}

/** Renders nothing when the whole log fits on one page. */
export function ChartPager({ series, pageIndex, onChange }: ChartPagerProps) {
  const { t } = useTranslation();
  const [firstBucket] = series.buckets;

  if (!firstBucket || (!series.hasEarlierPage && pageIndex === 0)) {
    return null;
  }
  return (
    <Pager
      label={t('fuel.chartStart', { date: firstBucket.startDate })}
      hasPrevious={series.hasEarlierPage}
      hasNext={pageIndex > 0}
      onStep={delta => onChange(pageIndex - delta)}
    />
  );
}
