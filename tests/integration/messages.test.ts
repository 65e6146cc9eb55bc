import { addStaffMember, inviteMechanic } from '../../dev/client/garageFactories';
import { waitUntil } from '../../dev/client/waitUntil';
import { createSamplePhoto } from '../../dev/seed/createSamplePhoto';
import { getThreadId } from '../../domain/messaging/threadSubject';
import { COLLECTION_NAMES } from '../../domain/registry/collections';
import { THREAD_BATCH_SIZE } from '../../functions/src/messaging/refreshProfileThreads';
import { loadThreadPage } from '../../src/services/messaging/loadThreadPage';
import { subscribeToPushFeed } from '../../src/services/notifications/subscribeToPushFeed';
import { createId } from '../../src/utils/createId';
import { registerCleanup } from '../support/cleanup';
import { createOfferedOrder } from '../support/deliveryFixtures';
import { createTestChat, readTestThread, sendTestMessage } from '../support/messagingFixtures';
import { seedServerRecord } from '../support/rulesActors';
import { fetchServerRecord, fetchServerRecords } from '../support/serverRecords';
import {
  createSecondDevice,
  createTestAccount,
  createTestRepair,
  sendRawCommand,
} from '../support/testClients';

async function addTestMechanic({ owner, businessId, jobId }) {
  const mechanic = await createTestAccount({ name: 'Eric Niyonzima', roles: ['mechanic'] });
  await mechanic.account.keyring.publishKey();
  const staffId = await addStaffMember(owner, businessId, 'Eric Niyonzima');
  await inviteMechanic(owner, mechanic, staffId);
  await owner.runCommand('assignMechanic', { jobId, staffId });
  return { mechanic, staffId };
}

it('stores no plain text or photo in Firestore or on a phone', async () => {
  const { customer, owner, subject, threadId } = await createTestChat();
  const [text, photo] = ['TheGateCodeIs4471', createSamplePhoto()];
  async function dumpStorage({ device, account }) {
    const names = ['records', 'outbox', 'uploads', 'drafts', 'queries'].map(
      name => `${name}-${account.id}`,
    );
    const storages = [...names, 'files'].map(device.openStorage);
    return Promise.all(storages.map(async storage => storage.getMany(await storage.getAllKeys())));
  }

  customer.device.isOnline.setValue(false);
  await customer.account.messenger.sendText(subject, text);
  await customer.account.messenger.sendPhoto(subject, photo);
  const queuedDump = await dumpStorage(customer);
  customer.device.isOnline.setValue(true);
  expect(await readTestThread(owner, subject, 2)).toEqual([text, 'photo']);
  await customer.waitForUploads();
  const { content } = (await loadThreadPage(owner.account, subject, 1)).items.find(
    item => item.content,
  );
  expect(await owner.account.messenger.fetchPhotoUri(content)).toBe(photo.uri);

  const serverDump = await Promise.all(
    [...COLLECTION_NAMES, 'commandReceipts', `files/${content.fileId}/chunks`].map(name =>
      fetchServerRecords(name, {}),
    ),
  );
  const dump = JSON.stringify([
    serverDump,
    queuedDump,
    await dumpStorage(customer),
    await dumpStorage(owner),
  ]);
  expect([threadId, text, photo.uri.slice(200, 260)].map(part => dump.includes(part))).toEqual([
    true,
    false,
    false,
  ]);
});

it('delivers queued messages in order after the recipient changes phone', async () => {
  const { customer, owner, subject } = await createTestChat();
  await sendTestMessage(customer, subject, 'Old one');
  await sendTestMessage(customer, subject, 'Old two');
  customer.device.isOnline.setValue(false);
  await customer.account.messenger.sendText(subject, 'First');
  await customer.account.messenger.sendText(subject, 'Second');

  const newPhone = await createSecondDevice(owner);
  await newPhone.account.keyring.publishNewKey();
  customer.device.isOnline.setValue(true);

  expect(await readTestThread(newPhone, subject, 4)).toEqual(['keyMissing', 'First', 'Second']);
  expect(await readTestThread(customer, subject, 4)).toContain('keyChanged');
});

it('leaves the key with the second phone until the first takes it back', async () => {
  const firstPhone = await createTestAccount();
  await firstPhone.account.keyring.publishNewKey();
  const { keyring } = (await createSecondDevice(firstPhone)).account;
  await keyring.publishNewKey();

  await firstPhone.restart();
  await firstPhone.account.keyring.publishNewKey();

  const { publicKey } = await fetchServerRecord('profiles', firstPhone.account.id);
  expect(publicKey).toBe(await keyring.getPublicKey());
  expect(await firstPhone.account.keyring.isSuperseded(publicKey)).toBe(true);
});

it('keeps a direct thread readable after signing out and in', async () => {
  const { customer, owner, businessId } = await createTestChat();
  await sendTestMessage(customer, { businessId }, 'Are you open?');
  const { subject } = await owner.waitForRecord(
    'threads',
    getThreadId({ businessId }, customer.account.id),
  );
  await sendTestMessage(owner, subject, 'Until six');

  await customer.session.signOut();
  await customer.signIn(customer.login);

  expect(await readTestThread(customer, { businessId }, 2)).toEqual(['Are you open?', 'Until six']);
});

it('adds an assigned mechanic as a third member, without the earlier messages', async () => {
  const chat = await createTestChat();
  await sendTestMessage(chat.customer, chat.subject, 'Before');
  const { mechanic } = await addTestMechanic(chat);

  await sendTestMessage(chat.customer, chat.subject, 'After');

  expect(await readTestThread(mechanic, chat.subject, 1)).toEqual(['joinedLater', 'After']);
  expect(await readTestThread(chat.owner, chat.subject, 2)).toEqual(['Before', 'After']);
});

it('adds the driver who accepts an order to its thread, without the earlier messages', async () => {
  const { garage, driver, orderId, tripId } = await createOfferedOrder();
  const subject = { orderId };
  await driver.account.keyring.publishKey();
  await sendTestMessage(garage.owner, subject, 'Before');

  await driver.account.callFunction('acceptTrip', { tripId });
  await sendTestMessage(garage.owner, subject, 'After');

  expect(await readTestThread(driver, subject, 1)).toEqual(['joinedLater', 'After']);
});

it('addresses nothing new to a mechanic who left the garage', async () => {
  const chat = await createTestChat();
  const { customer, owner, subject, threadId } = chat;
  const { mechanic, staffId } = await addTestMechanic(chat);
  await customer.runCommand('openThread', { subject });
  await customer.runCommand('cancelJob', subject);

  await owner.runCommand('deactivateStaffMember', { staffId });
  await sendTestMessage(customer, subject, 'After');

  const [message] = await fetchServerRecords('messages', { threadId });
  expect(Object.keys(message.boxes).sort()).toEqual([customer.account.id, owner.account.id].sort());
  expect(message.readScopes).not.toContain(`user:${mechanic.account.id}`);
});

it('rejects a thread that a non-member opens', async () => {
  const { jobId } = await createTestRepair('requested');

  const result = await sendRawCommand(await createTestAccount(), 'openThread', {
    subject: { jobId },
  });

  expect(result.rejection.code).toBe('thread_membership_required');
});

it('pushes a new message without its text, and nothing from before the first sync', async () => {
  const { customer, owner, subject, threadId } = await createTestChat();
  const pushMessages = [];
  const { account } = await createSecondDevice(owner);
  registerCleanup(subscribeToPushFeed(account, message => pushMessages.push(message)));

  await sendTestMessage(customer, subject, 'Muraho');
  await waitUntil(() => pushMessages.length > 0);

  expect(pushMessages.map(({ subjectId, parameters }) => [subjectId, parameters])).toEqual([
    [threadId, { senderName: 'Aline Uwase' }],
  ]);
});

it('copies a new key to more threads than one transaction holds', async () => {
  const { owner, subject, threadId } = await createTestChat();
  await owner.runCommand('openThread', { subject });
  const thread = await owner.waitForRecord('threads', threadId);
  const fields = JSON.parse(JSON.stringify(thread));
  await Promise.all(
    Array.from({ length: THREAD_BATCH_SIZE }, () =>
      seedServerRecord('threads', {
        ...fields,
        id: createId(),
        updatedAt: new Date(),
        customerId: null,
        memberIds: [owner.account.id],
        readScopes: [],
      }),
    ),
  );
  const publicKey = `${'A'.repeat(43)}=`;

  await owner.account.callFunction('publishPublicKey', { publicKey });

  const threads = await waitUntil(async () => {
    const ownerThreads = await fetchServerRecords('threads', { businessOwnerId: owner.account.id });
    return (
      ownerThreads.every(({ members }) => JSON.stringify(members).includes(publicKey)) &&
      ownerThreads
    );
  });
  expect(threads).toHaveLength(THREAD_BATCH_SIZE + 1);
});
