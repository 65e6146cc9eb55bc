import { parseRecord } from '../../../domain/records/parseRecord';
import { createJobRecords } from '../../../tests/support/jobFixtures';
import { decodeCachedRecord, encodeCachedRecord } from './cachedRecordText';

async function createJobWithoutField() {
  const job = { ...(await createJobRecords('requested')).getRecord('jobs', 'job') };
  delete job.workLines;
  return job;
}

it('supplies the default of a field that the server omitted', async () => {
  const record = await createJobWithoutField();

  const text = encodeCachedRecord({ collection: 'jobs', record }, parseRecord('jobs', record));

  expect(decodeCachedRecord('jobs', text).workLines).toEqual([]);
});

it('supplies the default of a field that was added after the record was stored', async () => {
  const text = JSON.stringify({ record: await createJobWithoutField(), validatedFieldCount: 3 });

  expect(decodeCachedRecord('jobs', text).workLines).toEqual([]);
});
