import { useTranslation } from 'react-i18next';
import type { Shift } from '../../../../domain/staff/shift';
import { MS_PER_HOUR } from '../../../../domain/time/kigaliTime';
import { IconCircle } from '../../../components/content/IconCircle';
import { Stat } from '../../../components/content/Stat';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Card } from '../../../components/layout/Card';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { capitalizeText } from '../../Business/capitalizeText';
import { formatShiftHours } from '../formatShiftHours';

interface WeekShiftListProps {
  dates: string[];
  today: string;
  /** One member's shifts on those dates. */
  shifts: Shift[];
}

export function WeekShiftList({ dates, today, shifts }: WeekShiftListProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatNumber, formatPattern, formatQuantity } = formatters;

  function formatDuration(summedShifts: Shift[]): string {
    const durationMs = summedShifts.reduce((sum, { start, end }) => sum + end - start, 0);
    return t('staff.hours', { hours: formatQuantity(durationMs / MS_PER_HOUR) });
  }

  function renderDay(date: string) {
    const dayShifts = shifts.filter(shift => shift.date === date);
    const isWorkday = dayShifts.length > 0;
    const dayTone = isWorkday ? 'info' : 'neutral';
    return (
      <ListRow
        key={date}
        leading={
          <IconCircle
            icon={isWorkday ? 'time-outline' : 'cafe-outline'}
            tone={date === today ? 'gradient' : dayTone}
          />
        }
        title={joinDetails(
          capitalizeText(formatPattern(date, 'dddd D')),
          date === today && t('common.today'),
        )}
        subtitle={isWorkday ? formatShiftHours(formatters, dayShifts) : t('staff.dayOff')}
        value={isWorkday ? formatDuration(dayShifts) : undefined}
      />
    );
  }

  if (shifts.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        tone="neutral"
        title={t('staff.noShiftsTitle')}
        message={t('staff.noShiftsMessage')}
      />
    );
  }
  return (
    <>
      <Card>
        <Row justify="space-between" align="flex-end" canWrap>
          <Stat size="title" label={t('staff.scheduledTime')} value={formatDuration(shifts)} />
          <Stat
            align="right"
            label={t('staff.workdayCount')}
            value={formatNumber(new Set(shifts.map(shift => shift.date)).size)}
          />
        </Row>
      </Card>
      <ListCard>{dates.map(renderDay)}</ListCard>
    </>
  );
}
