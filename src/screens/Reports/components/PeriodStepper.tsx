import {
  getReportPeriod,
  type ReportPeriod,
  type ReportUnit,
} from '../../../../domain/reports/reportPeriod';
import { Pager } from '../../../components/controls/Pager';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Formatters } from '../../../utils/createFormatters';
import { capitalizeText } from '../../Business/capitalizeText';

function formatReportPeriod(
  { formatDate, formatDay, formatPattern }: Formatters,
  unit: ReportUnit,
  { start, end }: ReportPeriod,
): string {
  switch (unit) {
    case 'day':
      return formatDay(start);
    case 'week':
      return `${formatDate(start)} – ${formatDate(end - 1)}`;
    case 'month':
      return capitalizeText(formatPattern(start, 'MMMM YYYY'));
  }
}

interface PeriodStepperProps {
  periodUnit: ReportUnit;
  /** Periods after the current one; negative for the past. */
  offset: number;
  maxOffset?: number;
  onChange(offset: number): void;
}

export function PeriodStepper({
  periodUnit,
  offset,
  maxOffset = Infinity,
  onChange,
}: PeriodStepperProps) {
  const formatters = useFormatters();
  const period = getReportPeriod(periodUnit, useCurrentTime(), offset);

  return (
    <Pager
      label={formatReportPeriod(formatters, periodUnit, period)}
      hasNext={offset < maxOffset}
      onStep={delta => onChange(offset + delta)}
    />
  );
}
