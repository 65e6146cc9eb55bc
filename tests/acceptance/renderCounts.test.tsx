import { createRandom } from '../../dev/generators/createRandom';
import { generateJobs } from '../../dev/generators/generateJobs';
import { createRecord, updateRecord } from '../../domain/records/recordWrites';
import { renderApp } from '../support/renderApp';
import { createTestRepair } from '../support/testClients';

/** Only a job's card reads vehicleName while rendering, so each read of it is a render of that card. */
function recordCardRenders(jobs) {
  const renderedIds = [];
  for (const job of jobs) {
    const { id, vehicleName } = job;
    Object.defineProperty(job, 'vehicleName', {
      get() {
        renderedIds.push(id);
        return vehicleName;
      },
    });
  }
  return renderedIds;
}

it('renders no other row when one of 2,000 jobs changes', async () => {
  const { owner, jobId } = await createTestRepair('requested');
  const { database } = owner.account;
  owner.device.isOnline.setValue(false);
  const changedJob = await database.findRecord('jobs', jobId);
  await database.cache.mergeRecords(
    generateJobs(changedJob, 1999, createRandom(1)).map(job => createRecord('jobs', job)),
  );
  const app = renderApp(owner);
  await app.press('Jobs', 'tab');
  await app.findByText('Open · 2000');
  await app.press('Open · 2000', 'radio');
  const renderedIds = recordCardRenders(
    (await database.queryRecords('jobs')).filter(job => job !== changedJob),
  );

  await database.cache.mergeRecords([
    updateRecord('jobs', changedJob, { description: 'Changed description' }),
  ]);
  await app.findByText('Changed description');

  expect(renderedIds).toEqual([]);
});
