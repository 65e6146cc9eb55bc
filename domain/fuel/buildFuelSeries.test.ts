import { createFillUp } from '../../tests/support/vehicleFixtures';
import { getKigaliDate } from '../time/kigaliTime';
import { buildFuelSeries } from './buildFuelSeries';
import { calculateConsumption } from './calculateConsumption';
import { findFuelTrend } from './findFuelTrend';

function createLog(entries, isElectric = false) {
  return { entries, consumption: calculateConsumption(entries), isElectric };
}

it('has no buckets without entries', () => {
  expect(buildFuelSeries(createLog([]), 'month').buckets).toEqual([]);
});

it('puts an interval in the period of its closing fill-up', () => {
  const log = createLog([createFillUp('2027-01-25', 1000), createFillUp('2027-02-02', 1500)]);

  expect(buildFuelSeries(log, 'month').buckets.slice(-2)).toEqual([
    { startDate: '2027-01-01', spentAmount: 72_000, litresPer100Km: null, costPerKm: null },
    { startDate: '2027-02-01', spentAmount: 72_000, litresPer100Km: 8, costPerKm: 144 },
  ]);
});

it('counts 00:30 on 1 March in Kigali for March', () => {
  const log = createLog([createFillUp(getKigaliDate(Date.parse('2027-02-28T22:30:00Z')), 1000)]);

  expect(buildFuelSeries(log, 'month').buckets.at(-1).startDate).toBe('2027-03-01');
});

it.each([
  ['day', '2027-01-03'],
  ['week', '2026-12-28'],
  ['year', '2027-01-01'],
])('starts the %s of Sunday 3 January on %s', (period, expectedDate) => {
  const log = createLog([createFillUp('2027-01-03', 1000)]);

  expect(buildFuelSeries(log, period).buckets.at(-1).startDate).toBe(expectedDate);
});

it('reaches older entries on the next page', () => {
  const log = createLog([createFillUp('2026-07-31', 1000), createFillUp('2027-01-03', 1500)]);

  expect(buildFuelSeries(log, 'month').hasEarlierPage).toBe(true);
  expect(buildFuelSeries(log, 'month', 1).buckets.at(-1)).toMatchObject({
    startDate: '2026-07-01',
    spentAmount: 72_000,
  });
});

it('gives an electric vehicle a cost per km', () => {
  const charge = { cost: 2000, fullTank: false };
  const log = createLog(
    [createFillUp('2027-01-01', 1000, 0, charge), createFillUp('2027-01-02', 1080, 0, charge)],
    true,
  );

  expect(buildFuelSeries(log, 'month').buckets.at(-1)).toMatchObject({
    costPerKm: 25,
    litresPer100Km: null,
  });
});

it('compares the trend with the previous period that has a value', () => {
  const log = createLog([
    createFillUp('2026-11-01', 1000),
    createFillUp('2026-11-20', 1500, 50),
    createFillUp('2027-01-05', 2000, 40),
  ]);

  const trend = findFuelTrend(buildFuelSeries(log, 'month').buckets, 'litresPer100Km');

  expect(trend.change).toEqual({ percent: -20, startDate: '2026-11-01' });
});
