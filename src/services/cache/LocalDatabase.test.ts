import { MemoryStorage } from '../../../dev/fakes/MemoryStorage';
import { getWeekPartition } from '../../../domain/records/partitions';
import { MS_PER_DAY } from '../../../domain/time/kigaliTime';
import { createJobRecords } from '../../../tests/support/jobFixtures';
import { Observable } from '../../utils/Observable';
import { claimEntry } from '../outbox/outboxEntry';
import { LocalDatabase } from './LocalDatabase';
import { RecordCache } from './RecordCache';

let baseJob;

beforeAll(async () => {
  baseJob = (await createJobRecords('requested')).getRecord('jobs', 'job');
});

function createJobWrite(id, weekNumber, version = 1) {
  const createdAt = weekNumber * 7 * MS_PER_DAY;
  return { collection: 'jobs', record: { ...baseJob, id, version, createdAt, timeline: [] } };
}

/** Holds one confirmed job in each of the weeks 9, 10 and 11. */
async function openDatabase(predictedWrites = []) {
  const cache = new RecordCache(new MemoryStorage());
  await cache.open();
  await cache.mergeRecords([9, 10, 11].map(week => createJobWrite(`week${week}`, week)));
  return new LocalDatabase(cache, new Observable([{ type: 'command', predictedWrites }]));
}

const getIds = records => records.map(record => record.id).sort();

describe('queryPage', () => {
  it('stops at the partition that completes minCount', async () => {
    const database = await openDatabase();

    const page = await database.queryPage('jobs', { minCount: 2, order: 'descending' });

    expect(page).toMatchObject({ items: [{ id: 'week11' }, { id: 'week10' }], hasMore: true });
  });

  it('reports the end of the collection', async () => {
    const database = await openDatabase();

    const page = await database.queryPage('jobs', { minCount: 3, order: 'descending' });

    expect(page.hasMore).toBe(false);
  });

  it('includes a predicted record in a partition that storage lacks', async () => {
    const database = await openDatabase([createJobWrite('predicted', 12)]);

    const page = await database.queryPage('jobs', { minCount: 1, order: 'descending' });

    expect(getIds(page.items)).toEqual(['predicted']);
  });

  it('lists a record once when a prediction moves it to another partition', async () => {
    const database = await openDatabase([createJobWrite('week9', 12, 2)]);

    const page = await database.queryPage('jobs', { minCount: 10, order: 'ascending' });

    expect(page.items.map(job => job.id)).toEqual(['week10', 'week11', 'week9']);
  });
});

it('queries a partition and every later one', async () => {
  const database = await openDatabase();

  const jobs = await database.queryFromPartition('jobs', getWeekPartition(10 * 7 * MS_PER_DAY));

  expect(getIds(jobs)).toEqual(['week10', 'week11']);
});

it('streams the predicted version of a record in place of the confirmed one', async () => {
  const database = await openDatabase([createJobWrite('week9', 9, 2)]);
  const streamedJobs = [];

  await database.getOverlay().streamRecords('jobs', async jobs => streamedJobs.push(...jobs));

  expect(streamedJobs.map(job => `${job.id} v${job.version}`).sort()).toEqual([
    'week10 v1',
    'week11 v1',
    'week9 v2',
  ]);
});

it('omits from a view the id of a record that a prediction removes from it', async () => {
  const { record } = createJobWrite('week9', 9, 2);
  const database = await openDatabase([
    { collection: 'jobs', record: { ...record, status: 'cancelled' } },
  ]);

  expect(await database.getOverlay().listViewIds('jobs', 'open')).toEqual(['week10', 'week11']);
});

describe('when the Outbox changes', () => {
  const partEntry = {
    type: 'command',
    predictedWrites: [{ collection: 'parts', record: { id: 'part', version: 1 } }],
  };
  const createJobEntry = version => ({
    type: 'command',
    predictedWrites: [createJobWrite('job', 9, version)],
  });

  function openWithEntries(initialEntries) {
    const entries = new Observable(initialEntries);
    const database = new LocalDatabase(new RecordCache(new MemoryStorage()), entries);
    const onChange = jest.fn();
    database.changes.subscribe(onChange);
    return { database, entries, onChange };
  }

  it("reports only the new entry's collections", () => {
    const { entries, onChange } = openWithEntries([partEntry]);

    entries.setValue([partEntry, createJobEntry(1)]);

    expect(onChange.mock.calls).toEqual([[['jobs']]]);
  });

  it('reports nothing for an entry that is only marked as sent', () => {
    const { entries, onChange } = openWithEntries([partEntry]);

    entries.setValue([claimEntry(partEntry)]);

    expect(onChange).not.toHaveBeenCalled();
  });

  it("returns to the earlier prediction of a rejected entry's record", async () => {
    const [firstEntry, secondEntry] = [createJobEntry(1), createJobEntry(2)];
    const { database, entries } = openWithEntries([firstEntry, secondEntry]);

    entries.setValue([firstEntry, { ...secondEntry, rejection: { code: 'job_cancelled' } }]);

    expect(await database.findRecord('jobs', 'job')).toMatchObject({ version: 1 });
  });
});
