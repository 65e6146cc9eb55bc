import { createFillUp } from '../../tests/support/vehicleFixtures';
import { calculateConsumption } from './calculateConsumption';
import { getAverageFuelRate } from './getAverageFuelRate';

const PARTIAL = { fullTank: false };
const MISSED = { hasMissedFillUp: true };

it('adds partial fill-ups to the next full tank, and gives them no figure', () => {
  const { intervals } = calculateConsumption([
    createFillUp('2027-01-01', 1000),
    createFillUp('2027-01-05', 1400, 19.67, PARTIAL),
    createFillUp('2027-01-09', 1800, 12.71, PARTIAL),
    createFillUp('2027-01-15', 2371, 53.8),
  ]);

  expect(intervals).toMatchObject([{ entryId: 'km2371', litresPer100Km: expect.closeTo(6.29, 2) }]);
});

it('weights the average by distance', () => {
  const entries = [
    createFillUp('2027-01-01', 1000),
    createFillUp('2027-01-05', 1500, 40),
    createFillUp('2027-01-09', 1600, 12),
  ];

  expect(calculateConsumption(entries).averageLitresPer100Km).toBeCloseTo(8.67, 2);
});

it('leaves out an interval that ends after a missed fill-up', () => {
  const consumption = calculateConsumption([
    createFillUp('2027-01-01', 1000),
    createFillUp('2027-01-05', 1500),
    createFillUp('2027-01-15', 2500, 40, MISSED),
    createFillUp('2027-01-20', 3000),
  ]);

  expect(consumption).toMatchObject({
    averageLitresPer100Km: 8,
    intervals: [{ entryId: 'km1500' }, { entryId: 'km3000' }],
  });
});

it('leaves out an interval whose partial fill-up follows a missed one', () => {
  const entries = [
    createFillUp('2027-01-01', 1000),
    createFillUp('2027-01-05', 1800, 10, { ...PARTIAL, ...MISSED }),
    createFillUp('2027-01-09', 2000),
  ];

  expect(calculateConsumption(entries).intervals).toEqual([]);
});

it('orders the fill-ups of one day by odometer', () => {
  const entries = [10_000, 10_800, 10_400].map(odometerKm =>
    createFillUp('2027-01-01', odometerKm, 32),
  );

  expect(calculateConsumption(entries).intervals).toMatchObject([
    { litresPer100Km: 8 },
    { litresPer100Km: 8 },
  ]);
});

it('ignores a fill-up that two phones both recorded', () => {
  const entries = [
    createFillUp('2027-01-01', 1000),
    createFillUp('2027-01-05', 1500),
    createFillUp('2027-01-05', 1500),
  ];

  expect(calculateConsumption(entries).averageLitresPer100Km).toBe(8);
});

describe('without a full tank', () => {
  const firstEntry = createFillUp('2027-01-01', 1000, 20, PARTIAL);

  it('estimates from the litres after the first fill-up', () => {
    const entries = [
      firstEntry,
      createFillUp('2027-03-01', 5000, 250, PARTIAL),
      createFillUp('2027-06-01', 9511, 271.3, PARTIAL),
    ];

    const rate = getAverageFuelRate({
      entries,
      consumption: calculateConsumption(entries),
      isElectric: false,
    });

    expect(rate).toEqual({ value: expect.closeTo(6.1, 1), isEstimate: true });
  });

  it('gives no estimate under 1,000 km', () => {
    const entries = [firstEntry, createFillUp('2027-03-01', 1999, 60, PARTIAL)];

    expect(calculateConsumption(entries).estimatedLitresPer100Km).toBeNull();
  });
});
