import { MemoryStorage } from '../../../dev/fakes/MemoryStorage';
import { deleteRecord } from '../../../domain/records/recordWrites';
import { createJobRecords } from '../../../tests/support/jobFixtures';
import { RecordCache } from './RecordCache';

let baseJob;

beforeAll(async () => {
  baseJob = (await createJobRecords('requested')).getRecord('jobs', 'job');
});

const createJobWrite = overrides => ({ collection: 'jobs', record: { ...baseJob, ...overrides } });

async function openCache(storage = new MemoryStorage()) {
  const cache = new RecordCache(storage);
  await cache.open();
  return cache;
}

async function createFilledStorage(writes) {
  const storage = new MemoryStorage();
  await (await openCache(storage)).mergeRecords(writes);
  return storage;
}

async function queryJobIds(cache, query = { view: 'open' }) {
  return (await cache.queryRecords('jobs', query)).map(job => job.id);
}

it('keeps the higher version of a record', async () => {
  const cache = await openCache();
  await cache.mergeRecords([createJobWrite({ version: 3, status: 'approved' })]);

  await cache.mergeRecords([createJobWrite({ version: 2, status: 'quoted' })]);

  expect(await cache.loadRecords('jobs', ['job'])).toMatchObject([{ status: 'approved' }]);
});

it('removes a record from a view that it leaves', async () => {
  const storage = await createFilledStorage([createJobWrite()]);

  await (
    await openCache(storage)
  ).mergeRecords([createJobWrite({ version: 2, status: 'completed' })]);

  expect(await storage.getItem('index/jobs/open')).toBe('[]');
});

it('reads a view without reading the rest of the collection', async () => {
  const history = Array.from({ length: 2000 }, (_, index) =>
    createJobWrite({ id: `old${index}`, status: 'completed' }),
  );
  const storage = await createFilledStorage([...history, createJobWrite()]);
  const getMany = jest.spyOn(storage, 'getMany');

  await queryJobIds(await openCache(storage));

  expect(getMany.mock.calls.flat(2)).toEqual(['index/jobs/open', 'record/jobs/job']);
});

it('omits a deleted record', async () => {
  const cache = await openCache(
    await createFilledStorage([createJobWrite(), deleteRecord('jobs', baseJob)]),
  );

  expect(await queryJobIds(cache, {})).toEqual([]);
});

it('rebuilds a corrupt index', async () => {
  const storage = await createFilledStorage([createJobWrite()]);
  await storage.setItem('index/jobs/open', '["jo');

  expect(await queryJobIds(await openCache(storage))).toEqual(['job']);
});

it('builds an index that an older release lacked', async () => {
  const storage = await createFilledStorage([createJobWrite()]);
  await storage.removeItem('index/jobs/open');
  await storage.setItem('format', '{"formatVersion":1,"indexSignature":"jobs"}');

  expect(await queryJobIds(await openCache(storage))).toEqual(['job']);
});

it('purges the records of a revoked scope from storage', async () => {
  const storage = await createFilledStorage([
    createJobWrite({ id: 'personal', readScopes: ['user:a'] }),
    createJobWrite({ id: 'revoked', readScopes: ['staff:garage'] }),
  ]);

  await (await openCache(storage)).purgeRecords(['user:a']);

  expect(await queryJobIds(await openCache(storage), {})).toEqual(['personal']);
});

it('lists a collection without listing every storage key', async () => {
  const storage = await createFilledStorage([createJobWrite()]);
  const getAllKeys = jest.spyOn(storage, 'getAllKeys');

  await queryJobIds(await openCache(storage), {});

  expect(getAllKeys).not.toHaveBeenCalled();
});

it('reads concurrent queries with one call for their indexes and one for their records', async () => {
  const vehicleIds = ['first', 'second', 'third'];
  const storage = await createFilledStorage(
    vehicleIds.map(id => createJobWrite({ id, vehicleId: id })),
  );
  const cache = await openCache(storage);
  const getMany = jest.spyOn(storage, 'getMany');

  await Promise.all(vehicleIds.map(vehicleId => queryJobIds(cache, { where: { vehicleId } })));

  expect(getMany).toHaveBeenCalledTimes(2);
});
