import { EMPTY_GARAGE_FILTER, filterGarages } from './filterGarages';
import { isBusinessOpen } from './isBusinessOpen';

const DAY_HOURS = { opensAtMinute: 8 * 60, closesAtMinute: 18 * 60 };
const NIGHT_HOURS = { opensAtMinute: 20 * 60, closesAtMinute: 2 * 60 };
/** Monday by day, and Sunday night. */
const OPENING_HOURS = [DAY_HOURS, null, null, null, null, null, NIGHT_HOURS];

const getMondayTime = time => Date.parse(`2027-01-04T${time}:00+02:00`);

it.each([
  ['01:59', true],
  ['07:59', false],
  ['08:00', true],
  ['18:00', false],
])('on Monday at %s in Kigali, open is %s', (time, expected) => {
  expect(isBusinessOpen(OPENING_HOURS, getMondayTime(time))).toBe(expected);
});

it.each([
  [{ service: 'tyres' }, 'workshop'],
  [{ isOpenOnly: true }, 'workshop'],
  [{ isMobileOnly: true }, 'mechanic'],
])('filter %j keeps the %s', (filter, expectedId) => {
  const garages = [
    { id: 'workshop', services: ['tyres'], isMobile: false, openingHours: OPENING_HOURS },
    { id: 'mechanic', services: ['engine'], isMobile: true, openingHours: null },
  ];

  expect(
    filterGarages(garages, { ...EMPTY_GARAGE_FILTER, ...filter }, getMondayTime('10:00')),
  ).toMatchObject([{ id: expectedId }]);
});
