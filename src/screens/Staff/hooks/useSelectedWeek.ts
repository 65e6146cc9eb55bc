import { useState } from 'react';
import { DAYS_PER_WEEK, getWeekDates, offsetDate } from '../../../../domain/staff/weekDates';
import { getKigaliDate } from '../../../../domain/time/kigaliTime';
import { useCurrentTime } from '../../../hooks/useCurrentTime';

export function useSelectedWeek() {
  const today = getKigaliDate(useCurrentTime());
  const [weekOffset, setWeekOffset] = useState(0);
  const dateInWeek = offsetDate(today, weekOffset * DAYS_PER_WEEK);

  return { today, dateInWeek, dates: getWeekDates(dateInWeek), weekOffset, setWeekOffset };
}
