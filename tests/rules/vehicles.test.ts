import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createVehicleFields } from '../../dev/client/factories';
import { createRulesActor, writePersonalRecord } from '../support/rulesActors';
import { updateServerRecord } from '../support/serverRecords';

let owner;
let vehicle;

beforeEach(async () => {
  owner = await createRulesActor();
  vehicle = createVehicleFields();
});

const writeVehicle = (overrides = {}, actor = owner) =>
  writePersonalRecord(actor, 'vehicles', { ...vehicle, ...overrides });
const writeTombstone = () =>
  writePersonalRecord(owner, 'vehicles', { id: vehicle.id, version: 2, isDeleted: true });

describe('creating a vehicle', () => {
  it('is allowed for its owner', async () => {
    await assertSucceeds(writeVehicle());
  });

  it.each([
    ['another ownerId', { ownerId: 'other' }],
    ['a foreign scope', { readScopes: ['user:other'] }],
    ['a version other than 1', { version: 2 }],
    ["the phone's own updatedAt", { updatedAt: new Date() }],
    ['an unknown field', { isPremium: true }],
    ['a negative odometer', { odometerKm: -1 }],
    ['an oversize make', { make: 'x'.repeat(81) }],
  ])('is denied with %s', async (_description, overrides) => {
    await assertFails(writeVehicle(overrides));
  });

  it('is denied once the account has lost its user scope', async () => {
    await updateServerRecord('profiles', owner.uid, { grantedScopes: [] });

    await assertFails(writeVehicle());
  });
});

describe('an existing vehicle', () => {
  beforeEach(() => writeVehicle());

  it('accepts the next version', async () => {
    await assertSucceeds(writeVehicle({ version: 2 }));
  });

  it.each([1, 3])('rejects version %d', async version => {
    await assertFails(writeVehicle({ version }));
  });

  it('cannot be taken over by another user', async () => {
    await assertFails(writeVehicle({ version: 2 }, await createRulesActor()));
  });

  it('accepts a tombstone', async () => {
    await assertSucceeds(writeTombstone());
  });

  it('rejects a tombstone that keeps the content', async () => {
    await assertFails(writeVehicle({ version: 2, isDeleted: true }));
  });

  it('cannot be restored after deletion', async () => {
    await writeTombstone();

    await assertFails(writeVehicle({ version: 3 }));
  });
});
