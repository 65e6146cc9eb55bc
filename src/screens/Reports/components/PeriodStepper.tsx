import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getReportPeriod,
  type ReportPeriod,
  type ReportUnit,
} from '../../../../domain/reports/reportPeriod';
import { AppText } from '../../../components/content/AppText';
import { IconCircle } from '../../../components/content/IconCircle';
import { Touchable } from '../../../components/controls/Touchable';
import { Row } from '../../../components/layout/Row';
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

/** Its buttons have no double-tap guard, so that several periods can be stepped through quickly. */
export function PeriodStepper({
  periodUnit,
  offset,
  maxOffset = Infinity,
  onChange,
}: PeriodStepperProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const period = getReportPeriod(periodUnit, useCurrentTime(), offset);
  const isLast = offset >= maxOffset;

  return (
    <Row justify="space-between">
      <Touchable
        aria-label={t('common.previous')}
        onPress={() => onChange(offset - 1)}
        style={styles.button}
      >
        <IconCircle icon="chevron-back" tone="neutral" />
      </Touchable>
      <AppText variant="subheading" align="center" aria-live="polite">
        {formatReportPeriod(formatters, periodUnit, period)}
      </AppText>
      <View style={isLast && styles.disabled}>
        <Touchable
          aria-label={t('common.next')}
          disabled={isLast}
          onPress={() => onChange(offset + 1)}
          style={styles.button}
        >
          <IconCircle icon="chevron-forward" tone="neutral" />
        </Touchable>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ button: { padding: 2 }, disabled: { opacity: 0.35 } });
