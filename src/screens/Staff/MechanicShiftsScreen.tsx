import { useTranslation } from 'react-i18next';
import type { Business } from '../../../domain/business/business';
import type { Shift } from '../../../domain/staff/shift';
import { DAYS_PER_WEEK } from '../../../domain/staff/weekDates';
import { MS_PER_HOUR } from '../../../domain/time/kigaliTime';
import { AppText } from '../../components/content/AppText';
import { Pill } from '../../components/content/Pill';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Skeleton } from '../../components/feedback/Skeleton';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/screen/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../Business/capitalizeText';
import { BusinessScreen } from '../Business/components/BusinessScreen';
import { PeriodStepper } from '../Reports/components/PeriodStepper';
import { formatShiftHours } from './formatShiftHours';
import { useSelectedWeek } from './hooks/useSelectedWeek';
import { useShifts } from './hooks/useShifts';

function MechanicShifts({ business }: { business: Business }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatPattern, formatQuantity } = formatters;
  const { today, dates, weekOffset, setWeekOffset } = useSelectedWeek();
  const query = useShifts(business.id, dates);

  function renderDay(date: string, dayShifts: Shift[]) {
    const isWorkday = dayShifts.length > 0;
    return (
      <ListRow
        key={date}
        icon={isWorkday ? 'time-outline' : 'cafe-outline'}
        tone={isWorkday ? 'info' : 'neutral'}
        title={capitalizeText(formatPattern(date, 'dddd D'))}
        subtitle={isWorkday ? formatShiftHours(formatters, dayShifts) : t('staff.dayOff')}
        trailing={date === today && <Pill tone="brand" label={t('common.today')} />}
      />
    );
  }

  function renderWeek(shifts: Shift[]) {
    const totalHours = shifts.reduce((sum, { start, end }) => sum + end - start, 0) / MS_PER_HOUR;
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
        <ListCard>
          {dates.map(date =>
            renderDay(
              date,
              shifts.filter(shift => shift.date === date),
            ),
          )}
        </ListCard>
        <AppText color="muted" align="center">
          {t('staff.weekHours', { hours: formatQuantity(totalHours) })}
        </AppText>
      </>
    );
  }

  return (
    <Screen title={t('common.tabs.Shifts')} subtitle={business.name}>
      <PeriodStepper periodUnit="week" offset={weekOffset} onChange={setWeekOffset} />
      <QueryBoundary query={query} skeleton={<Skeleton shape="rows" count={DAYS_PER_WEEK} />}>
        {renderWeek}
      </QueryBoundary>
    </Screen>
  );
}

export function MechanicShiftsScreen() {
  const { t } = useTranslation();
  return (
    <BusinessScreen title={t('common.tabs.Shifts')}>
      {business => <MechanicShifts business={business} />}
    </BusinessScreen>
  );
}
