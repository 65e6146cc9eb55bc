import { addVehicle } from '../../dev/client/factories';
import { addPart } from '../../dev/client/stockFactories';
import { waitUntil } from '../../dev/client/waitUntil';
import { createRandom, pickRandomItem } from '../../dev/generators/createRandom';
import { MS_PER_DAY } from '../../domain/time/kigaliTime';
import { createTestAccount, createTestGarage } from '../support/testClients';
import { FaultyNetwork } from './FaultyNetwork';
import { pickUserCommand } from './pickUserCommand';
import { ServerMirror } from './ServerMirror';
import { SimulatedPhone } from './SimulatedPhone';

const STEP_NAMES = [
  'act',
  'act',
  'act',
  'act',
  'send',
  'send',
  'send',
  'download',
  'download',
  'fault',
];

async function injectFault(phone, { getRandom, network }) {
  const faults = [
    () => {
      phone.remainingWriteCount = Math.floor(getRandom() * 5);
    },
    () => {
      phone.device.clock.offsetMs = Math.round((getRandom() - 0.5) * 60 * MS_PER_DAY);
    },
    () => network.deliverStalledRequests(),
    () => phone.resolveRejection(getRandom() < 0.3),
  ];
  await pickRandomItem(getRandom, faults)();
}

async function runRandomStep(phone, context) {
  switch (pickRandomItem(context.getRandom, STEP_NAMES)) {
    case 'act': {
      const command = await pickUserCommand(phone, context);
      return command && phone.submitCommand(...command);
    }
    case 'send':
      return phone.sendBatch();
    case 'download':
      return phone.downloadChanges();
    case 'fault':
      return injectFault(phone, context);
  }
}

/** Runs a customer's phone and two phones of one garage through seeded steps, then lets them all sync. */
export async function runSimulation({ seed, operationCount }) {
  const customer = await createTestAccount();
  const { owner, businessId } = await createTestGarage();
  const context = {
    getRandom: createRandom(seed),
    vehicleId: await addVehicle(customer),
    partId: await addPart({ owner, businessId }, { qty: 3 }),
    garage: await owner.waitForRecord('businesses', businessId),
  };
  const profiles = await Promise.all(
    [customer, owner, owner].map(client => client.waitForRecord('profiles', client.account.id)),
  );
  [customer, owner].forEach(client => client.account.sync.stop());

  const server = new ServerMirror([...new Set(profiles.flatMap(profile => profile.grantedScopes))]);
  context.network = new FaultyNetwork(createRandom(seed + 1), server);
  const phones = profiles.map(profile => new SimulatedPhone(profile, context.network, server));
  for (const phone of phones) {
    await phone.restart();
    await phone.downloadChanges();
  }

  for (let index = 0; index < operationCount; index += 1) {
    const phone = pickRandomItem(context.getRandom, phones);
    await phone.runStep(() => runRandomStep(phone, context));
  }

  for (const phone of phones) {
    await phone.restart();
    await waitUntil(async () => (await phone.sendBatch()) === 'idle');
  }
  await context.network.deliverStalledRequests();
  for (const phone of phones) {
    await phone.downloadChanges();
  }
  return { phones, server };
}
