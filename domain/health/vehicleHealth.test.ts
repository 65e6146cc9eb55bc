import {
  createAlertFields,
  createDocumentFields,
  createServiceRecordFields,
} from '../../dev/client/vehicleFactories';
import {
  createCompletedJob,
  createFillUp,
  createVehicleRecords,
} from '../../tests/support/vehicleFixtures';
import { buildVehicleOverview } from '../vehicles/buildVehicleOverview';
import { planReminders } from './planReminders';

const buildOverview = (today, records) =>
  buildVehicleOverview(createVehicleRecords(records), today);

describe('the next service', () => {
  it('counts from the day on which the vehicle was added', () => {
    expect(buildOverview('2027-01-02').service).toMatchObject({
      dueDate: '2027-07-01',
      dueKm: 15_000,
      status: 'valid',
    });
  });

  it('counts from the last completed job', () => {
    const jobs = [createCompletedJob('2027-08-31', { odometerKm: 16_000 })];

    expect(buildOverview('2027-09-01', { jobs }).service).toMatchObject({
      dueDate: '2028-02-29',
      dueKm: 21_000,
    });
  });

  it('stays overdue after a job that does not count as a service', () => {
    const jobs = [createCompletedJob('2029-03-01', { countsAsService: false })];

    expect(buildOverview('2029-03-02', { jobs }).service.status).toBe('overdue');
  });

  it("uses the nearest reading for the owner's record without one", () => {
    const records = {
      fuelEntries: [createFillUp('2027-03-02', 15_400)],
      serviceRecords: [createServiceRecordFields({ date: '2027-03-01' })],
    };

    expect(buildOverview('2027-03-03', records).service).toMatchObject({
      dueKm: 20_400,
      status: 'valid',
    });
  });

  it('counts from the first known reading of a vehicle that was claimed without one', () => {
    const records = {
      vehicle: { odometerKm: 0 },
      jobs: [createCompletedJob('2026-12-30')],
      fuelEntries: [createFillUp('2027-01-05', 128_000)],
    };

    expect(buildOverview('2027-01-05', records).service.dueKm).toBe(133_000);
  });

  it("follows the vehicle's own interval", () => {
    const vehicle = { serviceIntervalKm: 1500, serviceIntervalMonths: 2 };

    expect(buildOverview('2027-01-02', { vehicle }).service).toMatchObject({
      dueDate: '2027-03-01',
      dueKm: 11_500,
    });
  });

  it.each([
    [14_499, 'valid'],
    [14_500, 'due_soon'],
    [15_000, 'overdue'],
  ])('at %d km is %s', (odometerKm, expectedStatus) => {
    const fuelEntries = [createFillUp('2027-02-01', odometerKm)];

    expect(buildOverview('2027-02-01', { fuelEntries }).service.status).toBe(expectedStatus);
  });
});

describe('a document that expires on 1 March', () => {
  const documents = [createDocumentFields({ expiresOn: '2027-03-01' })];
  const getReminderDates = today =>
    planReminders(buildOverview(today, { documents }), today)
      .filter(reminder => reminder.kind === 'document_expiry')
      .map(reminder => reminder.date);

  it.each([
    ['2027-01-29', []],
    ['2027-01-30', [{ isOverdue: false }]],
    ['2027-03-01', [{ isOverdue: false }]],
    ['2027-03-02', [{ isOverdue: true }]],
  ])('on %s has the alerts %j', (today, expectedAlerts) => {
    expect(buildOverview(today, { documents }).alerts).toMatchObject(expectedAlerts);
  });

  it('has no alert once it is renewed', () => {
    const renewal = createDocumentFields({ expiresOn: '2028-03-01' });

    expect(buildOverview('2027-03-02', { documents: [...documents, renewal] }).alerts).toEqual([]);
  });

  it('has reminders 30 and 7 days before', () => {
    expect(getReminderDates('2027-01-02')).toEqual(['2027-01-30', '2027-02-22']);
  });

  it('has one reminder when both dates have passed', () => {
    expect(getReminderDates('2027-02-24')).toEqual(['2027-02-22']);
  });
});

describe('a reported problem', () => {
  const storedAlerts = [createAlertFields({ jobId: 'job' })];

  it('closes when its job is completed', () => {
    expect(
      buildOverview('2027-01-05', { storedAlerts, jobs: [createCompletedJob('2027-01-04')] })
        .alerts,
    ).toEqual([]);
  });

  it('can be requested again when its job is cancelled', () => {
    const jobs = [createCompletedJob('2027-01-04', { status: 'cancelled' })];

    expect(buildOverview('2027-01-05', { storedAlerts, jobs }).alerts).toMatchObject([
      { kind: 'problem', openJob: null },
    ]);
  });
});
