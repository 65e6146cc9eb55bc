import { createLocalAccount } from '../../../tests/support/createLocalAccount';
import { createJobRecords, CUSTOMER, SERVICE_REQUEST } from '../../../tests/support/jobFixtures';
import { TimeoutError } from '../../utils/withTimeout';
import { OutboxSender } from './OutboxSender';

async function createSender(sendCommands) {
  const account = await createLocalAccount(CUSTOMER);
  const { outbox, database, device } = account;
  const vehicle = (await createJobRecords('requested')).getRecord('vehicles', 'vehicle');
  await database.cache.mergeRecords([{ collection: 'vehicles', record: vehicle }]);
  await outbox.submitCommand('requestService', SERVICE_REQUEST);
  const sender = new OutboxSender({
    outbox,
    cache: database.cache,
    transport: { sendCommands },
    isOnline: device.isOnline,
  });
  return { sender, outbox, database, device };
}

async function sendRepeatedly(sender, stepCount) {
  const results = [];
  while (results.length < stepCount) {
    results.push(await sender.sendNextBatch());
  }
  return results;
}

describe('when the network fails', () => {
  const failRequest = () => Promise.reject(new TimeoutError(1));

  it('doubles the delay up to a minute', async () => {
    const { sender } = await createSender(failRequest);

    const results = await sendRepeatedly(sender, 7);

    expect(results.map(result => result.retryDelayMs)).toEqual([
      1000, 2000, 4000, 8000, 16_000, 32_000, 60_000,
    ]);
  });

  it('keeps the entry and stops after 8 attempts', async () => {
    const { sender, outbox } = await createSender(failRequest);

    await sendRepeatedly(sender, 12);

    expect(outbox.queue.getEntries()).toMatchObject([{ attemptCount: 8, rejection: null }]);
  });

  it('uses no attempt while offline', async () => {
    const { sender, outbox, device } = await createSender(failRequest);
    device.isOnline.setValue(false);

    await sender.sendNextBatch();

    expect(outbox.queue.getEntries()).toMatchObject([{ attemptCount: 0 }]);
  });

  it('does not discard an entry that may have committed', async () => {
    const { sender, outbox } = await createSender(failRequest);
    await sender.sendNextBatch();

    await outbox.discardEntry(outbox.queue.getEntries()[0].id);

    expect(outbox.queue.getEntries()).toHaveLength(1);
  });
});

describe('when the server rejects a command', () => {
  async function createRejectedRequest() {
    const context = await createSender(async requests =>
      requests.map(({ id, name }) => ({
        id,
        writes: [],
        rejection: name === 'updateProfile' ? null : { code: 'garage_unavailable', parameters: {} },
      })),
    );
    await context.outbox.submitCommand('cancelJob', { jobId: 'job' });
    await context.outbox.submitCommand('updateProfile', { language: 'fr' });
    await context.sender.sendNextBatch();
    return context;
  }

  it('holds only the entries that name the record it would have created', async () => {
    const { outbox } = await createRejectedRequest();

    expect(outbox.queue.getEntries()).toMatchObject([
      { name: 'requestService', rejection: { code: 'garage_unavailable' } },
      { name: 'cancelJob', rejection: null },
    ]);
  });

  it('does not send a held entry', async () => {
    const { sender } = await createRejectedRequest();

    expect(await sender.sendNextBatch()).toBe('idle');
  });

  it('removes its predicted records', async () => {
    const { database } = await createRejectedRequest();

    expect(await database.findRecord('jobs', 'job')).toBeNull();
  });

  it('discards the held entries with it', async () => {
    const { outbox } = await createRejectedRequest();

    await outbox.discardEntry(outbox.queue.getEntries()[0].id);

    expect(outbox.queue.getEntries()).toEqual([]);
  });
});
