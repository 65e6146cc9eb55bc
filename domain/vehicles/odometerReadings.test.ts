import {
  createCompletedJob,
  createFillUp,
  createVehicleRecords,
} from '../../tests/support/vehicleFixtures';
import { findOdometerConflict } from './findOdometerConflict';
import { collectOdometerReadings, getCurrentOdometerKm } from './odometerReadings';

function findConflict(records, date, odometerKm, overrides = {}) {
  const readings = collectOdometerReadings(createVehicleRecords(records));
  return findOdometerConflict(readings, {
    recordId: 'new',
    source: 'fuel',
    date,
    odometerKm,
    ...overrides,
  });
}

const getOdometerKm = records =>
  getCurrentOdometerKm(collectOdometerReadings(createVehicleRecords(records)));

describe('checking a reading', () => {
  const fuelEntries = [createFillUp('2027-01-15', 10_500), createFillUp('2027-01-15', 11_300)];

  it('accepts an earlier receipt with a lower reading', () => {
    const records = {
      vehicle: { odometerKm: 100 },
      fuelEntries: [createFillUp('2027-01-11', 123)],
    };

    expect(findConflict(records, '2027-01-10', 122)).toBeNull();
  });

  it('rejects a lower reading on a later date, and names the earlier one', () => {
    expect(
      findConflict({ fuelEntries: [createFillUp('2027-01-15', 10_500)] }, '2027-01-20', 9000),
    ).toMatchObject({
      type: 'too_low',
      reading: { date: '2027-01-15', odometerKm: 10_500 },
    });
  });

  it('rejects a higher reading on an earlier date', () => {
    expect(findConflict({ fuelEntries }, '2027-01-10', 10_600).type).toBe('too_high');
  });

  it('rejects the reading of another fill-up', () => {
    expect(findConflict({ fuelEntries }, '2027-01-16', 11_300).type).toBe('duplicate');
  });

  it('accepts a fill-up between two of the same day', () => {
    expect(findConflict({ fuelEntries }, '2027-01-15', 10_900)).toBeNull();
  });

  it("rejects a fill-up below the log's first one on the same day", () => {
    expect(findConflict({ fuelEntries }, '2027-01-15', 10_200).type).toBe('too_low');
  });

  it('does not compare an edited entry with itself', () => {
    expect(findConflict({ fuelEntries }, '2027-01-15', 10_200, { recordId: 'km10500' })).toBeNull();
  });
});

describe('the current odometer', () => {
  const jobs = [createCompletedJob('2027-01-10', { odometerKm: 105_000 })];

  it("is a garage's reading while that is the latest", () => {
    expect(getOdometerKm({ jobs })).toBe(105_000);
  });

  it("is the owner's later reading, even when that is lower", () => {
    expect(getOdometerKm({ jobs, fuelEntries: [createFillUp('2027-01-11', 10_600)] })).toBe(10_600);
  });

  it('follows a manual reading', () => {
    expect(
      getOdometerKm({ vehicle: { manualReading: { date: '2027-02-01', odometerKm: 12_000 } } }),
    ).toBe(12_000);
  });
});
