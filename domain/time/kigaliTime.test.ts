import { getKigaliDate, toKigaliMoment } from './kigaliTime';

it('dates 22:30 UTC on the next day', () => {
  expect(getKigaliDate(Date.parse('2027-02-28T22:30:00Z'))).toBe('2027-03-01');
});

it('reads a date as midnight in Kigali', () => {
  expect(toKigaliMoment('2027-03-01').toISOString()).toBe('2027-02-28T22:00:00.000Z');
});
