import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc } from 'firebase/firestore/lite';
import { createVehicleFields } from '../../dev/client/factories';
import { createId } from '../../src/utils/createId';
import { createRulesActor, writePersonalRecord } from '../support/rulesActors';
import { MANUAL_SCAN_FIELDS } from '../support/scanFixtures';

let owner;
let mechanic;
let vehicleId;

function writeScan(actor, overrides = {}, collectionName = 'vehicleScans') {
  return writePersonalRecord(actor, collectionName, {
    ...MANUAL_SCAN_FIELDS,
    id: createId(),
    vehicleId,
    at: 1,
    ...overrides,
  });
}

beforeAll(async () => {
  owner = await createRulesActor();
  mechanic = await createRulesActor(['staff:garage']);
  vehicleId = createId();
  await writePersonalRecord(owner, 'vehicles', createVehicleFields({ id: vehicleId }));
});

describe("an owner's scan", () => {
  let id;

  beforeEach(async () => {
    id = createId();
    await writeScan(owner, { id });
  });

  it('can be deleted by the owner', async () => {
    await assertSucceeds(
      writePersonalRecord(owner, 'vehicleScans', { id, version: 2, isDeleted: true }),
    );
  });

  it('cannot be deleted by another user', async () => {
    await assertFails(
      writePersonalRecord(mechanic, 'vehicleScans', { id, version: 2, isDeleted: true }),
    );
  });

  it('cannot be read by another user', async () => {
    await assertFails(getDoc(doc(mechanic.firestore, 'vehicleScans', id)));
  });
});

it("denies a scan of another user's vehicle", async () => {
  await assertFails(writeScan(mechanic));
});

it.each([
  { odometerKm: -1 },
  { codes: [] },
  { codes: 'P0133' },
  { readout: { isLampOn: 1 } },
  { businessId: 'garage' },
])('denies a scan with %j', async overrides => {
  await assertFails(writeScan(owner, overrides));
});

it("denies a direct write of a garage's scan", async () => {
  await assertFails(writeScan(mechanic, { businessId: 'garage' }, 'garageScans'));
});
