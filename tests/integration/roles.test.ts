import { createWalkInInput } from '../../dev/client/garageFactories';
import { runOrder } from '../../dev/client/runOrder';
import { continueAccountDeletion } from '../../functions/src/deletion/continueAccountDeletion';
import { startAccountDeletion } from '../../functions/src/deletion/startAccountDeletion';
import { createId } from '../../src/utils/createId';
import storedInputs from '../formats/v1/callableInputs.json';
import { createTestShop } from '../support/createTestShop';
import { runCallable, seedProfile } from '../support/serverActors';
import { fetchServerRecord, fetchServerRecords } from '../support/serverRecords';
import { createTestAccount } from '../support/testClients';

const updateRoles = (uid, roles) => runCallable(uid, 'updateRoles', { roles });

async function runCommand(uid, name, input) {
  const requests = [{ id: createId(), name, input, occurredAt: Date.now() }];
  const [result] = await runCallable(uid, 'executeCommands', { accountId: uid, requests });
  return result;
}

async function seedBusiness(kind = 'garage') {
  const ownerId = await seedProfile(['customer', 'owner', 'retailer']);
  const { output } = await runCallable(ownerId, 'createBusiness', {
    ...storedInputs.createBusiness,
    kind,
  });
  return { ownerId, businessId: output.businessId };
}

async function seedEmployment() {
  const { ownerId, businessId } = await seedBusiness();
  const [mechanicId, staffId] = [await seedProfile(['customer', 'mechanic']), createId()];
  await runCommand(ownerId, 'saveStaffMember', {
    id: staffId,
    businessId,
    name: 'Eric',
    title: '',
  });
  const { output } = await runCallable(ownerId, 'createStaffInvite', { staffId });
  await runCallable(mechanicId, 'joinGarage', { code: output.code });
  return { ownerId, mechanicId, staffId };
}

describe('dropping the owner role', () => {
  it('takes the garage off the directory', async () => {
    const { ownerId, businessId } = await seedBusiness();

    await updateRoles(ownerId, ['customer']);

    expect(await fetchServerRecord('directoryEntries', businessId)).toMatchObject({
      isDeleted: true,
    });
  });

  it('is refused while a job is open', async () => {
    const { ownerId, businessId } = await seedBusiness();
    await runCommand(ownerId, 'createWalkInJob', createWalkInInput(businessId));

    await expect(updateRoles(ownerId, ['customer'])).rejects.toMatchObject({
      details: { code: 'business_has_open_work', parameters: { openCount: 1 } },
    });
  });

  it('makes the garage refuse a new job', async () => {
    const { ownerId, businessId } = await seedBusiness();
    await updateRoles(ownerId, ['customer']);

    const { rejection } = await runCommand(
      ownerId,
      'createWalkInJob',
      createWalkInInput(businessId),
    );

    expect(rejection.code).toBe('garage_unavailable');
  });

  it("ends a mechanic's access", async () => {
    const { ownerId, mechanicId } = await seedEmployment();

    await updateRoles(ownerId, ['customer']);

    expect((await fetchServerRecord('profiles', mechanicId)).grantedScopes).toEqual([
      `user:${mechanicId}`,
    ]);
  });

  it('is undone by adding the role again', async () => {
    const { ownerId, businessId } = await seedBusiness();
    await updateRoles(ownerId, ['customer']);

    await updateRoles(ownerId, ['owner']);

    expect(await fetchServerRecord('directoryEntries', businessId)).toMatchObject({
      isDeleted: false,
      kind: 'garage',
    });
  });

  it('still lets the account be deleted', async () => {
    const { ownerId, businessId } = await seedBusiness();
    await updateRoles(ownerId, ['customer']);

    await startAccountDeletion(ownerId);
    await continueAccountDeletion(ownerId, () => false);

    expect(await fetchServerRecord('businesses', businessId)).toMatchObject({ isDeleted: true });
  });
});

describe('dropping the retailer role', () => {
  async function createCart() {
    const [shop, buyer] = [await createTestShop(), await createTestAccount()];
    const orderId = await runOrder({ buyer, shop, qtyBySku: { 'BP-0465': 1 } }, 'draft');
    const input = { orderId, fulfilment: 'collection', expectedTotal: 5000 };
    return { ownerId: shop.owner.account.id, sendCart: () => buyer.runCommand('sendOrder', input) };
  }

  it('is refused while an order is open', async () => {
    const { ownerId, sendCart } = await createCart();
    await sendCart();

    await expect(updateRoles(ownerId, ['customer'])).rejects.toMatchObject({
      details: { code: 'business_has_open_work' },
    });
  });

  it('makes the shop refuse an order', async () => {
    const { ownerId, sendCart } = await createCart();

    await updateRoles(ownerId, ['customer']);

    await expect(sendCart()).rejects.toMatchObject({ code: 'retailer_unavailable' });
  });
});

describe('dropping the mechanic role', () => {
  it("ends the mechanic's access", async () => {
    const { mechanicId } = await seedEmployment();

    await updateRoles(mechanicId, ['customer']);

    expect(await fetchServerRecord('profiles', mechanicId)).toMatchObject({
      roles: ['customer'],
      grantedScopes: [`user:${mechanicId}`],
    });
  });

  it('notifies the owner', async () => {
    const { mechanicId, staffId } = await seedEmployment();

    await updateRoles(mechanicId, ['customer']);

    expect(await fetchServerRecords('notifications', { subjectId: staffId })).toMatchObject([
      { type: 'staff_left', parameters: { senderName: 'Eric' } },
    ]);
  });

  it('leaves no name in the notification once the account is deleted', async () => {
    const { mechanicId, staffId } = await seedEmployment();
    await updateRoles(mechanicId, ['customer']);

    await startAccountDeletion(mechanicId);
    await continueAccountDeletion(mechanicId, () => false);

    expect(await fetchServerRecords('notifications', { subjectId: staffId })).toMatchObject([
      { parameters: { senderName: '—' } },
    ]);
  });
});
