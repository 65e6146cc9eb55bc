import { getReportPeriod } from '../reports/reportPeriod';
import { MS_PER_HOUR } from '../time/kigaliTime';
import { calculatePerformance } from './calculatePerformance';
import { getStaffWorkloads } from './getStaffWorkloads';

const NOON = Date.parse('2027-01-08T12:00:00+02:00');
const JANUARY = getReportPeriod('month', NOON);

function createFinishedJob(hours, overrides = {}) {
  const timeline = [
    { type: 'in_progress', at: NOON },
    { type: 'ready', at: NOON + hours * MS_PER_HOUR },
    { type: 'completed', at: NOON + 99 * MS_PER_HOUR },
  ];
  return { mechanicId: 'eric', status: 'completed', createdAt: NOON, timeline, ...overrides };
}

describe('calculatePerformance', () => {
  it('averages the hours from in_progress to ready', () => {
    const jobs = [createFinishedJob(2), createFinishedJob(3)];

    expect(calculatePerformance(jobs, 'eric', JANUARY)).toMatchObject({
      doneCount: 2,
      averageHours: 2.5,
    });
  });

  it('has no average for a period without a finished job', () => {
    const december = getReportPeriod('month', NOON, -1);

    expect(calculatePerformance([createFinishedJob(2)], 'eric', december).averageHours).toBeNull();
  });

  it('counts rework against the first mechanic, not the one who repairs it', () => {
    const jobs = [createFinishedJob(1, { mechanicId: 'diane', reworkMechanicId: 'eric' })];

    expect(
      ['eric', 'diane'].map(id => calculatePerformance(jobs, id, JANUARY).reworkCount),
    ).toEqual([1, 0]);
  });
});

it('lists who is on shift first, then the least busy', () => {
  const members = ['absent', 'busy', 'free'].map(id => ({ id, name: id, active: true }));
  const shifts = ['busy', 'free'].map(staffId => ({
    staffId,
    date: '2027-01-08',
    start: NOON,
    end: NOON + 1,
  }));
  const openJobs = [{ mechanicId: 'busy', status: 'in_progress' }];

  const workloads = getStaffWorkloads({ members, shifts, openJobs }, NOON);

  expect(workloads.map(({ member }) => member.id)).toEqual(['free', 'busy', 'absent']);
});
