import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  increment,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { createRulesActor, seedServerRecord } from '../support/rulesActors';
import { updateServerRecord } from '../support/serverRecords';

const position = { lat: -1.94, lng: 30.06 };
let driver;
let buyer;
let outsider;

beforeEach(async () => {
  [driver, buyer, outsider] = await Promise.all([1, 2, 3].map(() => createRulesActor()));
  await updateServerRecord('profiles', driver.uid, { roles: ['driver'] });
});

describe("an online driver's position", () => {
  async function writePresence(actor, overrides = {}) {
    const vehicleId = await seedServerRecord('vehicles', { ownerId: actor.uid });
    return setDoc(doc(actor.firestore, 'driverPositions', driver.uid), {
      ...position,
      vehicleId,
      updatedAt: serverTimestamp(),
      ...overrides,
    });
  }

  it('is written by that driver alone', async () => {
    await assertSucceeds(writePresence(driver, { lat: -80 }));
    await assertFails(writePresence(outsider));
    await assertFails(deleteDoc(doc(outsider.firestore, 'driverPositions', driver.uid)));
  });

  it.each([
    { lat: 91 },
    { vehicleId: 'unknown' },
    { updatedAt: new Date('2099-01-01') },
    { readScopes: ['user:other'] },
  ])('rejects %j', async overrides => {
    await assertFails(writePresence(driver, overrides));
  });

  it('is read by no other user', async () => {
    await writePresence(driver, { lat: -80 });

    await assertFails(getDoc(doc(outsider.firestore, 'driverPositions', driver.uid)));
    await assertFails(getDocs(collection(outsider.firestore, 'driverPositions')));
  });
});

describe("a trip's position", () => {
  async function seedTrip(status) {
    const id = await seedServerRecord('trips', { status, driverId: driver.uid });
    return seedServerRecord('tripPositions', { id, position: null, readScopes: [buyer.userScope] });
  }
  const writePosition = (actor, tripId, overrides = {}) =>
    updateDoc(doc(actor.firestore, 'tripPositions', tripId), {
      position,
      version: increment(1),
      updatedAt: serverTimestamp(),
      ...overrides,
    });

  it.each(['accepted', 'en_route'])('is written by the driver of an %s trip', async status => {
    await assertSucceeds(writePosition(driver, await seedTrip(status)));
  });

  it.each(['delivered', 'released', 'failed'])('cannot be written on a %s trip', async status => {
    await assertFails(writePosition(driver, await seedTrip(status)));
  });

  it('cannot be written by the buyer', async () => {
    await assertFails(writePosition(buyer, await seedTrip('en_route')));
  });

  it('cannot be shared further by the driver', async () => {
    await assertFails(
      writePosition(driver, await seedTrip('en_route'), { readScopes: [outsider.userScope] }),
    );
  });

  it("is read by the trip's parties alone", async () => {
    const tripId = await seedTrip('en_route');

    await assertSucceeds(getDoc(doc(buyer.firestore, 'tripPositions', tripId)));
    await assertFails(getDoc(doc(outsider.firestore, 'tripPositions', tripId)));
  });
});
