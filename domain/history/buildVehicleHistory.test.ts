import { createServiceRecordFields } from '../../dev/client/vehicleFactories';
import { createCompletedJob } from '../../tests/support/vehicleFixtures';
import { buildVehicleHistory } from './buildVehicleHistory';

const inspectionSummary = {
  okCount: 9,
  attentionCount: 1,
  failCount: 0,
  signedAt: Date.parse('2027-01-03T09:00:00+02:00'),
};

it("merges jobs, warranties, inspections and the owner's services, newest first", () => {
  const { entries } = buildVehicleHistory({
    scans: [],
    jobs: [createCompletedJob('2027-01-05', { inspectionSummary, warrantyEndsOn: '2027-04-05' })],
    serviceRecords: [createServiceRecordFields({ date: '2027-01-04' })],
    invoices: [],
  });

  expect(entries.map(entry => entry.kind)).toEqual([
    'job',
    'warranty',
    'service_record',
    'inspection',
  ]);
});

it("totals issued invoices and the owner's costs, without void invoices", () => {
  const { totalCost } = buildVehicleHistory({
    scans: [],
    jobs: [createCompletedJob('2027-01-05')],
    serviceRecords: [createServiceRecordFields({ cost: 45_000 })],
    invoices: [
      { jobId: 'job', status: 'void', total: 99_000 },
      { jobId: 'job', status: 'paid', total: 23_600 },
    ],
  });

  expect(totalCost).toBe(68_600);
});

it('keeps only the inspection of a cancelled job', () => {
  const jobs = [createCompletedJob('2027-01-05', { status: 'cancelled', inspectionSummary })];

  expect(
    buildVehicleHistory({ scans: [], jobs, serviceRecords: [], invoices: [] }).entries,
  ).toMatchObject([{ kind: 'inspection' }]);
});
