import { createVehicleRecords } from '../../tests/support/vehicleFixtures';
import { findFaultAlerts } from './findFaultAlerts';

function createScan(at, codes, readout = {}) {
  return {
    id: `scan${at}`,
    vehicleId: 'vehicle',
    at,
    readout,
    codes: codes.map(code => ({ code, description: '' })),
  };
}

const findAlerts = records => findFaultAlerts(createVehicleRecords(records));
const FIRST_SCAN = createScan(1, ['P0133']);
const [FIRST_ALERT] = findAlerts({ scans: [FIRST_SCAN] });

it('raises one alert for a code that two scans found', () => {
  expect(findAlerts({ scans: [createScan(2, ['P0133']), FIRST_SCAN] })).toMatchObject([
    { code: 'P0133', createdAt: 2 },
  ]);
});

it('resolves a code that a later adapter scan did not find', () => {
  expect(
    findAlerts({ scans: [createScan(2, []), FIRST_SCAN], storedAlerts: [FIRST_ALERT] }),
  ).toEqual([]);
});

it('resolves nothing on a manual entry', () => {
  expect(findAlerts({ scans: [createScan(2, ['P0171'], null), FIRST_SCAN] })).toHaveLength(2);
});

it("keeps the owner's resolution", () => {
  const storedAlerts = [{ ...FIRST_ALERT, resolved: true }];

  expect(findAlerts({ scans: [FIRST_SCAN], storedAlerts })).toMatchObject([{ resolved: true }]);
});

it('raises a resolved code again when a later scan finds it', () => {
  const storedAlerts = [{ ...FIRST_ALERT, resolved: true }];

  expect(findAlerts({ scans: [createScan(2, ['P0133']), FIRST_SCAN], storedAlerts })).toMatchObject(
    [{ resolved: false }],
  );
});

it('keeps the link to an open job when the code is read again', () => {
  const alerts = findAlerts({
    scans: [createScan(2, ['P0133']), FIRST_SCAN],
    storedAlerts: [{ ...FIRST_ALERT, jobId: 'job' }],
    jobs: [{ id: 'job', status: 'approved' }],
  });

  expect(alerts).toMatchObject([{ jobId: 'job' }]);
});
