import { useTranslation } from 'react-i18next';
import type { Business } from '../../../domain/business/business';
import { DAYS_PER_WEEK } from '../../../domain/staff/weekDates';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/screen/Screen';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { BusinessScreen } from '../Business/components/BusinessScreen';
import { PeriodStepper } from '../Reports/components/PeriodStepper';
import { WeekShiftList } from './components/WeekShiftList';
import { useSelectedWeek } from './hooks/useSelectedWeek';
import { useShifts } from './hooks/useShifts';

function MechanicShifts({ business }: { business: Business }) {
  const { t } = useTranslation();
  const refreshRecords = useSyncRefresh();
  const { today, dates, weekOffset, setWeekOffset } = useSelectedWeek();
  const query = useShifts(business.id, dates);

  return (
    <Screen title={t('common.tabs.Shifts')} subtitle={business.name} onRefresh={refreshRecords}>
      <PeriodStepper periodUnit="week" offset={weekOffset} onChange={setWeekOffset} />
      <QueryBoundary query={query} skeleton={<Skeleton shape="rows" count={DAYS_PER_WEEK} />}>
        {shifts => <WeekShiftList dates={dates} today={today} shifts={shifts} />}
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
