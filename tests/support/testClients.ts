import { setLogLevel } from 'firebase/app';
import { addBusiness, addVehicle } from '../../dev/client/factories';
import { HeadlessClient } from '../../dev/client/HeadlessClient';
import { runRepair } from '../../dev/client/runRepair';
import { getPorts } from '../../dev/emulators/ports';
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

/** Returns a client that is signed in to a new account. client.login holds its credentials. */
export async function createTestAccount(overrides = {}, ports = getPorts()) {
  const client = createTestClient(ports);
  const login = createTestLogin(overrides);
  await client.signUp(login);
  await client.waitForDownload();
  return Object.assign(client, { login });
}

/** Returns a second phone, signed in to the same account. */
export async function createSecondDevice(client) {
  const secondClient = createTestClient();
  await secondClient.signIn(client.login);
  return secondClient;
}

export async function createTestGarage(businessOverrides = {}) {
  const owner = await createTestAccount({
    name: 'Claude Habimana',
    phone: '+250788000002',
    roles: ['owner'],
  });
  return { owner, businessId: await addBusiness(owner, businessOverrides) };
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
