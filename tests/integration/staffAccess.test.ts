import {
  addStaffMember,
  createWalkInInput,
  inviteMechanic,
} from '../../dev/client/garageFactories';
import { waitUntil } from '../../dev/client/waitUntil';
import { loadInspectionDraft, saveInspectionDraft } from '../../src/services/jobs/inspectionDrafts';
import { createId } from '../../src/utils/createId';
import { createInspectionItem, expectRejection } from '../support/garageFixtures';
import {
  fetchServerRecord,
  fetchServerRecords,
  updateServerRecord,
} from '../support/serverRecords';
import { createTestAccount, createTestGarage } from '../support/testClients';

const createMechanicAccount = () => createTestAccount({ roles: ['mechanic'] });
const joinWithCode = (client, code) => client.account.callFunction('joinGarage', { code });

let garage;
let staffId;
let mechanic;

const createInviteCode = async () =>
  (await garage.owner.account.callFunction('createStaffInvite', { staffId })).code;

beforeEach(async () => {
  garage = await createTestGarage();
  staffId = await addStaffMember(garage.owner, garage.businessId, 'Eric');
  mechanic = await createMechanicAccount();
});

describe('an invite code', () => {
  it('admits one account only', async () => {
    const code = await inviteMechanic(garage.owner, mechanic, staffId);

    await expectRejection(joinWithCode(await createMechanicAccount(), code), 'access_code_invalid');
  });

  it('expires', async () => {
    const code = await createInviteCode();
    const [storedCode] = await fetchServerRecords('accessCodes', { subjectId: staffId });
    await updateServerRecord('accessCodes', storedCode.id, { expiresAt: Date.now() - 1 });

    await expectRejection(joinWithCode(mechanic, code), 'access_code_expired');
  });

  it('is refused after five wrong guesses', async () => {
    const code = await createInviteCode();
    for (const digit of '12345') {
      await expectRejection(joinWithCode(mechanic, digit.repeat(8)), 'access_code_invalid');
    }

    await expectRejection(joinWithCode(mechanic, code), 'too_many_guesses');
  });

  it('does not readmit a former mechanic whose record is reactivated', async () => {
    const code = await inviteMechanic(garage.owner, mechanic, staffId);
    await garage.owner.runCommand('deactivateStaffMember', { staffId });
    await garage.owner.runCommand('reactivateStaffMember', { staffId });

    await expectRejection(joinWithCode(mechanic, code), 'access_code_invalid');
  });
});

it("deactivation clears the garage's records and drafts from the phone", async () => {
  const walkIn = createWalkInInput(garage.businessId);
  await garage.owner.runCommand('createWalkInJob', walkIn);
  await inviteMechanic(garage.owner, mechanic, staffId);
  const { account } = mechanic;
  const job = await mechanic.waitForRecord('jobs', walkIn.jobId);
  await saveInspectionDraft(account, job, [createInspectionItem()]);

  await garage.owner.runCommand('deactivateStaffMember', { staffId });
  await waitUntil(() => account.sync.state.values.getValue().scopes.length === 1);

  const collections = ['businesses', 'jobs', 'garageCustomers', 'garageVehicles', 'staffMembers'];
  const records = await Promise.all(collections.map(name => account.database.queryRecords(name)));
  expect(records.flat()).toEqual([]);
  expect(await loadInspectionDraft(account, job)).toBeNull();
});

it('deactivation clears a change that the mechanic queued offline', async () => {
  const walkIn = createWalkInInput(garage.businessId);
  await inviteMechanic(garage.owner, mechanic, staffId);
  const { queue } = mechanic.account.outbox;
  mechanic.device.isOnline.setValue(false);
  await mechanic.account.outbox.submitCommand('createWalkInJob', walkIn);
  await garage.owner.runCommand('deactivateStaffMember', { staffId });

  mechanic.device.isOnline.setValue(true);

  await expect(waitUntil(() => queue.getEntries().length === 0)).resolves.toBe(true);
  expect(await fetchServerRecord('jobs', walkIn.jobId)).toBeUndefined();
});

it('invites a staff member whose creation is still queued', async () => {
  const { owner, businessId } = await createTestGarage();
  const queuedStaffId = createId();
  await owner.account.outbox.submitCommand('updateProfile', { name: 'Claude' });
  await owner.account.outbox.submitCommand('saveStaffMember', {
    id: queuedStaffId,
    businessId,
    name: 'Eric',
    title: '',
  });

  const invite = await owner.account.callFunction('createStaffInvite', { staffId: queuedStaffId });

  expect(invite.code).toHaveLength(8);
});
