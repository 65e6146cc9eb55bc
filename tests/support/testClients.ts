import { setLogLevel } from 'firebase/app';
import { addBusiness, addVehicle } from '../../dev/client/factories';
import { HeadlessClient } from '../../dev/client/HeadlessClient';
import { runRepair } from '../../dev/client/runRepair';
import { getPorts } from '../../dev/emulators/ports';
import { COLLECTION_NAMES } from '../../domain/registry/collections';
import { createMutationTransport } from '../../src/services/firebase/createMutationTransport';
import { createId } from '../../src/utils/createId';
import { registerCleanup } from './cleanup';

// The SDK logs every denied or failed request, and many tests cause one on purpose.
setLogLevel('silent');

/** Returns a signed-out client. The test fails if the client reports an unexpected error. */
export function createTestClient(ports = getPorts()) {
  const client = new HeadlessClient(ports);
  registerCleanup(async () => {
    await client.close();
    expect(client.device.reportedErrors).toEqual([]);
  });
  return client;
}

export function createTestLogin(overrides = {}) {
  return {
    email: `${createId().toLowerCase()}@dukanike.test`,
    password: 'test-password',
    name: 'Aline Uwase',
    phone: '+250788000001',
    roles: ['customer'],
    ...overrides,
  };
}

async function signUpWithoutSync(overrides, ports = getPorts()) {
  const client = createTestClient(ports);
  const login = createTestLogin(overrides);
  client.device.isOnline.setValue(false);
  await client.signUp(login);
  return Object.assign(client, { login });
}

/** A new account has no older records, so cursors at the present skip one query per collection. */
async function startSyncWithoutDownload(client) {
  const { id, database, sync } = client.account;
  const { grantedScopes: scopes } = await database.findRecord('profiles', id);
  const cursors = Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, { time: Date.now(), scopes }]),
  );
  await sync.state.updateValues({ cursors });
  client.device.isOnline.setValue(true);
  await client.waitForDownload();
}

/** Returns a client that is signed in to a new account. client.login holds its credentials. */
export async function createTestAccount(overrides = {}, ports = getPorts()) {
  const client = await signUpWithoutSync(overrides, ports);
  await startSyncWithoutDownload(client);
  return client;
}

/** Returns the result of addOwnedBusiness. Sync starts afterwards, so the listeners open only once. */
export async function createTestBusiness(ownerOverrides, addOwnedBusiness) {
  const owner = await signUpWithoutSync(ownerOverrides);
  const business = await addOwnedBusiness(owner);
  await startSyncWithoutDownload(owner);
  return business;
}

/** Returns a second phone, signed in to the same account. */
export async function createSecondDevice(client) {
  const secondClient = createTestClient();
  await secondClient.signIn(client.login);
  return secondClient;
}

export function createTestGarage(businessOverrides = {}) {
  return createTestBusiness(
    { name: 'Claude Habimana', phone: '+250788000002', roles: ['owner'] },
    async owner => ({ owner, businessId: await addBusiness(owner, businessOverrides) }),
  );
}

/** Returns a new customer, a new garage and a job between them at the given stage. */
export async function createTestRepair(stage, options = {}) {
  const customer = await createTestAccount();
  const parties = {
    customer,
    vehicleId: await addVehicle(customer),
    ...(await createTestGarage()),
  };
  return { ...parties, ...(await runRepair({ ...parties, ...options }, stage)) };
}

/** Sends a command straight to the server, without the phone's own checks. */
export async function sendRawCommand(client, name, input, overrides = {}) {
  const request = { id: createId(), name, input, occurredAt: Date.now(), ...overrides };
  const [result] = await createMutationTransport(client.account.connection).sendCommands([request]);
  return result;
}
