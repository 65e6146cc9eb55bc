import { httpsCallable } from 'firebase/functions';
import { LIMITS } from '../../domain/limits';
import { callables } from '../../domain/registry/callables';
import * as functions from '../../functions/src';
import { createId } from '../../src/utils/createId';
import callableInputs from '../formats/v1/callableInputs.json';
import storedRecords from '../formats/v1/records.json';
import { seedServerRecord } from '../support/rulesActors';
import { runCallable, seedProfile } from '../support/serverActors';
import { createTestClient } from '../support/testClients';

/** Every other export of the functions is tested as a callable. */
const TRIGGER_NAMES = [
  'deleteAccountData',
  'deleteReplacedDocumentFile',
  'deleteReplacedVehiclePhoto',
  'refreshRemainingThreads',
  'expireOffers',
  'resumeAccountDeletions',
];
const COLLECTIONS_BY_ID_FIELD = {
  staffId: 'staffMembers',
  garageVehicleId: 'garageVehicles',
  orderId: 'orders',
  tripId: 'trips',
};

const getIdFields = name =>
  Object.keys(callableInputs[name]).filter(
    field => field.endsWith('Id') && callableInputs[name][field],
  );

const seedCompetitor = () =>
  seedProfile(['owner', 'retailer', 'driver'], ['owner:competitor', 'staff:competitor']);

async function createForeignInput(name) {
  const input = { ...callableInputs[name] };
  for (const field of getIdFields(name)) {
    const collection = COLLECTIONS_BY_ID_FIELD[field];
    input[field] = await seedServerRecord(collection, {
      ...storedRecords[collection],
      id: createId(),
      updatedAt: new Date(),
    });
  }
  return input;
}

it.each(Object.keys(functions).filter(name => !TRIGGER_NAMES.includes(name)))(
  '%s rejects a signed-out caller',
  async name => {
    const callable = httpsCallable(createTestClient().firebase.functions, name);

    await expect(callable(callableInputs[name])).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  },
);

it.each(Object.keys(callables).filter(name => getIdFields(name).length > 0))(
  "%s rejects another business's ids",
  async name => {
    const expectedCode = name === 'acceptTrip' ? 'offer_expired' : 'permission_denied';

    const response = runCallable(await seedCompetitor(), name, await createForeignInput(name));

    await expect(response).rejects.toMatchObject({ details: { code: expectedCode } });
  },
);

it.each(Object.keys(callables))('%s names the field that is oversize', async name => {
  const [field] = Object.keys(callableInputs[name]);
  const input = { ...callableInputs[name], [field]: 'x'.repeat(1_000_000) };

  await expect(runCallable('caller', name, input)).rejects.toMatchObject({
    details: { code: 'invalid_input', parameters: { field } },
  });
});

describe('executeCommands', () => {
  const request = { id: 'command', name: 'requestSettlement', input: {}, occurredAt: 0 };

  it('rejects an oversize batch', async () => {
    const requests = Array(LIMITS.commandBatchSize + 1).fill(request);

    const response = runCallable('caller', 'executeCommands', { accountId: 'caller', requests });

    await expect(response).rejects.toMatchObject({
      details: { code: 'invalid_input', parameters: { field: 'requests' } },
    });
  });

  it("rejects another account's batch", async () => {
    const batch = { accountId: 'other', requests: [request] };

    await expect(runCallable('caller', 'executeCommands', batch)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('the driver role', () => {
  const seedTrip = fields =>
    seedServerRecord('trips', {
      ...storedRecords.trips,
      id: createId(),
      updatedAt: new Date(),
      ...fields,
    });

  it.each(['accepted', 'en_route'])('cannot be dropped during an %s trip', async status => {
    const driverId = await seedProfile(['customer', 'driver']);
    await seedTrip({ driverId, status });

    const response = runCallable(driverId, 'updateRoles', { roles: ['customer'] });

    await expect(response).rejects.toMatchObject({ details: { code: 'role_in_use' } });
  });

  it('is required to accept a trip', async () => {
    const response = runCallable(await seedProfile(['customer']), 'acceptTrip', {
      tripId: await seedTrip({}),
    });

    await expect(response).rejects.toMatchObject({ details: { code: 'role_required' } });
  });
});
