import { addVehicle, createVehicleFields } from '../../dev/client/factories';
import { createWalkInInput } from '../../dev/client/garageFactories';
import { waitUntil } from '../../dev/client/waitUntil';
import { getPorts } from '../../dev/emulators/ports';
import { MS_PER_DAY, MS_PER_HOUR } from '../../domain/time/kigaliTime';
import { registerCleanup } from '../support/cleanup';
import { seedServerRecord } from '../support/rulesActors';
import { fetchServerRecord } from '../support/serverRecords';
import { startFaultProxy } from '../support/startFaultProxy';
import { startStallingNetwork } from '../support/startStallingNetwork';
import { createTestAccount, createTestGarage } from '../support/testClients';

async function createProxiedAccount(emulatorName) {
  const proxy = await startFaultProxy(getPorts()[emulatorName]);
  const client = await createTestAccount({}, { ...getPorts(), [emulatorName]: proxy.port });
  return { proxy, client };
}

describe('a token that expires offline', () => {
  it('is refreshed for the queued change, even when the first refresh is lost', async () => {
    const { proxy, client } = await createProxiedAccount('auth');
    client.device.isOnline.setValue(false);
    await client.account.outbox.submitCommand('updateProfile', { name: 'Aline Ingabire' });
    const getRealTime = Date.now;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 2 * MS_PER_HOUR);
    registerCleanup(() => clock.mockRestore());
    proxy.lostResponseCount = 1;

    client.device.isOnline.setValue(true);
    await client.waitForOutbox();

    expect(proxy.lostResponseCount).toBe(0);
    expect((await fetchServerRecord('profiles', client.account.id)).name).toBe('Aline Ingabire');
  });
});

describe('a network that connects and never answers', () => {
  let network;
  let client;

  beforeEach(async () => {
    network = await startStallingNetwork();
    client = await createTestAccount({}, network.ports);
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['Date', 'nextTick', 'setImmediate'] });
    registerCleanup(() => jest.useRealTimers());
    network.isStalled = true;
  });

  async function expireStalledRequest(requestText) {
    await waitUntil(() => network.stalledText.includes(requestText));
    network.isStalled = false;
    jest.advanceTimersByTime(30_000);
    await client.waitForOutbox();
  }

  it('delays neither a save nor a restart', async () => {
    const vehicle = createVehicleFields();
    await client.account.outbox.saveRecord('vehicles', vehicle);

    await client.restart();

    expect(await client.account.database.queryRecords('vehicles')).toMatchObject([
      { id: vehicle.id },
    ]);
  });

  it('sends a command again after the request timeout', async () => {
    await client.account.outbox.submitCommand('updateProfile', { name: 'Aline Ingabire' });

    await expireStalledRequest('Aline Ingabire');

    expect((await fetchServerRecord('profiles', client.account.id)).name).toBe('Aline Ingabire');
  });

  it('sends a personal record again after the request timeout', async () => {
    const vehicle = createVehicleFields();
    await client.account.outbox.saveRecord('vehicles', vehicle);

    await expireStalledRequest(vehicle.id);

    expect(await fetchServerRecord('vehicles', vehicle.id)).toMatchObject({ plate: vehicle.plate });
  });
});

describe('a phone that is back after 60 days', () => {
  it('receives a deletion from 59 days ago', async () => {
    const client = await createTestAccount();
    const vehicleId = await addVehicle(client);
    const scopes = [`user:${client.account.id}`];
    client.device.isOnline.setValue(false);
    await client.account.sync.state.saveCursor('vehicles', {
      time: Date.now() - 60 * MS_PER_DAY,
      scopes,
    });
    await seedServerRecord('vehicles', {
      id: vehicleId,
      version: 2,
      isDeleted: true,
      readScopes: scopes,
      updatedAt: new Date(Date.now() - 59 * MS_PER_DAY),
    });

    await client.restart();
    client.device.isOnline.setValue(true);
    await client.waitForDownload();

    expect(await client.account.database.queryRecords('vehicles')).toEqual([]);
  });

  it('sends the job that it queued, dated 60 days ago', async () => {
    const { owner, businessId } = await createTestGarage();
    const input = createWalkInInput(businessId);
    owner.device.isOnline.setValue(false);
    owner.device.clock.offsetMs = -60 * MS_PER_DAY;
    await owner.account.outbox.submitCommand('createWalkInJob', input);
    owner.device.clock.offsetMs = 0;

    await owner.restart();
    owner.device.isOnline.setValue(true);
    await owner.waitForOutbox();

    const { timeline } = await fetchServerRecord('jobs', input.jobId);
    expect((Date.now() - timeline[0].at) / MS_PER_DAY).toBeCloseTo(60);
  });
});
