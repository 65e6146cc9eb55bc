import { createVehicleFields } from '../../../dev/client/factories';
import { createLocalAccount } from '../../../tests/support/createLocalAccount';
import { CUSTOMER, OWNER, SERVICE_REQUEST } from '../../../tests/support/jobFixtures';
import { OutboxSender } from './OutboxSender';

const vehicle = createVehicleFields({ id: 'vehicle' });

it('keeps a change across a restart', async () => {
  const { outbox, device } = await createLocalAccount(CUSTOMER);
  await outbox.saveRecord('vehicles', vehicle);
  await outbox.submitCommand('requestService', SERVICE_REQUEST);

  const { database } = await createLocalAccount(CUSTOMER, device);

  expect(await database.findRecord('jobs', 'job')).toMatchObject({ status: 'requested' });
});

it('merges unsent edits of a record into one entry', async () => {
  const { outbox } = await createLocalAccount(CUSTOMER);
  await outbox.saveRecord('vehicles', vehicle);

  await outbox.saveRecord('vehicles', { ...vehicle, odometerKm: 130_000 });

  expect(outbox.queue.getEntries()).toMatchObject([
    { op: 'create', write: { record: { version: 1, odometerKm: 130_000 } } },
  ]);
});

it('sends nothing for a record that is deleted before it was sent', async () => {
  const { outbox } = await createLocalAccount(CUSTOMER);
  await outbox.saveRecord('vehicles', vehicle);

  await outbox.removeRecord('vehicles', 'vehicle');

  expect(outbox.queue.getEntries()).toEqual([]);
});

it('rejects a second submission of the same form', async () => {
  const { outbox } = await createLocalAccount(CUSTOMER);
  await outbox.saveRecord('vehicles', vehicle);
  await outbox.submitCommand('requestService', SERVICE_REQUEST);

  await expect(outbox.submitCommand('requestService', SERVICE_REQUEST)).rejects.toMatchObject({
    code: 'record_exists',
  });
});

it('queues a command without a prediction when its record is missing locally', async () => {
  const { outbox } = await createLocalAccount(OWNER);

  await outbox.submitCommand('startWork', { jobId: 'job' });

  expect(outbox.queue.getEntries()).toMatchObject([{ name: 'startWork', predictedWrites: [] }]);
});

it('does not show a change that a full disk rejected', async () => {
  const { outbox, database, device } = await createLocalAccount(CUSTOMER);
  device.openStorage('outbox-customer').isFull = true;

  await expect(outbox.saveRecord('vehicles', vehicle)).rejects.toThrow('disk is full');

  expect(await database.queryRecords('vehicles')).toEqual([]);
});

it('lists a corrupt entry instead of dropping it', async () => {
  const { device } = await createLocalAccount(CUSTOMER);
  await device.openStorage('outbox-customer').setItem('entry', '{"formatVer');

  const { outbox } = await createLocalAccount(CUSTOMER, device);

  expect(outbox.queue.corruptKeys.getValue()).toEqual(['entry']);
});

it('stores a lone command once before sending it', async () => {
  const { outbox, database, device } = await createLocalAccount(OWNER);
  const setMany = jest.spyOn(device.openStorage('outbox-owner'), 'setMany');
  const sendCommands = jest.fn(async () => []);
  const sender = new OutboxSender({
    outbox,
    cache: database.cache,
    transport: { sendCommands },
    isOnline: device.isOnline,
  });
  outbox.isSenderRunning = true;
  await outbox.submitCommand('startWork', { jobId: 'job' });

  await sender.sendNextBatch();

  expect(sendCommands).toHaveBeenCalledWith([expect.objectContaining({ sendCount: 1 })]);
  expect(setMany).toHaveBeenCalledTimes(1);
});

describe('a stored command', () => {
  /** Restarts with a queued service request, after editEntry has changed it on disk. */
  async function restartWithEditedEntry(editEntry) {
    const { outbox, device } = await createLocalAccount(CUSTOMER);
    await outbox.saveRecord('vehicles', vehicle);
    await outbox.submitCommand('requestService', SERVICE_REQUEST);
    const entry = structuredClone(outbox.queue.getEntries()[1]);
    editEntry(entry);
    await device.openStorage('outbox-customer').setItem(entry.id, JSON.stringify(entry));
    return createLocalAccount(CUSTOMER, device);
  }

  it("gains the defaults that an earlier release's prediction lacks", async () => {
    const { database } = await restartWithEditedEntry(entry => {
      entry.schemaRevision -= 1;
      delete entry.predictedWrites[0].record.hasOpenOrder;
    });

    expect(await database.findRecord('jobs', 'job')).toMatchObject({ hasOpenOrder: false });
  });

  it('stays queued when its prediction is unreadable', async () => {
    const { outbox } = await restartWithEditedEntry(entry => {
      entry.predictedWrites = [null];
    });

    expect(outbox.queue.getEntries()[1]).toMatchObject({
      name: 'requestService',
      predictedWrites: [],
    });
  });
});
