import { groupOpeningHours } from './groupOpeningHours';

const FULL_DAY = { opensAtMinute: 480, closesAtMinute: 1080 };
const HALF_DAY = { opensAtMinute: 480, closesAtMinute: 780 };

it('merges only consecutive days with the same hours', () => {
  const groups = groupOpeningHours([FULL_DAY, FULL_DAY, HALF_DAY, FULL_DAY, FULL_DAY, null, null]);

  expect(groups).toEqual([
    { firstDayIndex: 0, lastDayIndex: 1, hours: FULL_DAY },
    { firstDayIndex: 2, lastDayIndex: 2, hours: HALF_DAY },
    { firstDayIndex: 3, lastDayIndex: 4, hours: FULL_DAY },
    { firstDayIndex: 5, lastDayIndex: 6, hours: null },
  ]);
});
