import { fireEvent } from '@testing-library/react-native';
import { createWalkInInput } from '../../dev/client/garageFactories';
import { createRecord } from '../../domain/records/recordWrites';
import { MS_PER_DAY } from '../../domain/time/kigaliTime';
import { createId } from '../../src/utils/createId';
import { renderApp } from '../support/renderApp';
import { createTestGarage } from '../support/testClients';

/** Opens the Jobs tab of an offline garage with one closed job a day for 200 days. */
async function openJobHistory() {
  const { owner, businessId } = await createTestGarage();
  const walkIn = createWalkInInput(businessId);
  await owner.runCommand('createWalkInJob', walkIn);
  owner.device.isOnline.setValue(false);
  const template = await owner.waitForRecord('jobs', walkIn.jobId);
  const writes = Array.from({ length: 200 }, (_, index) =>
    createRecord('jobs', {
      ...template,
      id: createId(),
      status: 'cancelled',
      description: `Repair from ${index + 1} days ago`,
      createdAt: Date.now() - (index + 1) * MS_PER_DAY,
      timeline: [],
    }),
  );
  await owner.account.database.cache.mergeRecords(writes);

  const app = renderApp(owner);
  await app.press('Jobs', 'tab');
  return app;
}

it('finds a job that is older than the first page', async () => {
  const app = await openJobHistory();

  fireEvent.changeText(await app.findByPlaceholderText('Plate, name, phone, no.'), '200 days');

  expect(await app.findByText('Repair from 200 days ago')).toBeOnTheScreen();
});
