import { useState } from 'react';
import { DAYS_PER_WEEK, getWeekDates } from '../../../../domain/staff/weekDates';
import { addToDate } from '../../../../domain/time/calendarDates';
import { getKigaliDate } from '../../../../domain/time/kigaliTime';
import { useCurrentTime } from '../../../hooks/useCurrentTime';

export function useSelectedWeek() {
  const today = getKigaliDate(useCurrentTime());
  const [weekOffset, setWeekOffset] = useState(0);
  const dateInWeek = addToDate(today, weekOffset * DAYS_PER_WEEK, 'days');

  return { today, dateInWeek, dates: getWeekDates(dateInWeek), weekOffset, setWeekOffset };
}
