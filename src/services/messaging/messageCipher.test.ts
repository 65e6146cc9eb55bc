import { createFakeKeychain } from '../../../dev/fakes/createFakeKeychain';
import { MemoryStorage } from '../../../dev/fakes/MemoryStorage';
import { calculateSafetyCode } from './calculateSafetyCode';
import { Keyring } from './Keyring';
import { decryptMessage, encryptMessage, reboxMessage } from './messageCipher';

const CONTENT = { type: 'text', text: 'Ça coûte 23 600 RWF 👍🏾' };

function createKeyring(accountId, keychain = createFakeKeychain(new MemoryStorage())) {
  return new Keyring({ accountId, keychain, sendPublicKey: async () => null });
}

const [aline, claude, eric] = ['aline', 'claude', 'eric'].map(uid => createKeyring(uid));
let thread;

async function createMessage(sender) {
  const ids = { id: 'message', threadId: 'thread' };
  const fields = await encryptMessage(sender, ids, CONTENT);
  return reboxMessage(
    sender,
    { ...ids, ...fields, ownerId: sender.accountId, updatedAt: 2 },
    thread,
  );
}

beforeAll(async () => {
  const members = await Promise.all(
    [aline, claude, eric].map(async keyring => ({
      id: keyring.accountId,
      keys: [{ publicKey: await keyring.getPublicKey(), addedAt: 1 }],
    })),
  );
  thread = { members, memberIds: ['aline', 'claude', 'eric'] };
});

it('keeps emoji and accents', async () => {
  expect(await decryptMessage(claude, await createMessage(aline), thread)).toEqual(CONTENT);
});

it.each([
  ['an altered ciphertext', { ciphertext: 'AAAAAAAAAAAAAAAAAAAAAAAAAAAA' }],
  ['a ciphertext that is not base64', { ciphertext: '%' }],
  ['another thread id', { threadId: 'other' }],
  ['another message id', { id: 'other' }],
  ['another sender', { ownerId: 'eric' }],
  ['a malformed sender key', { senderKey: 'x' }],
  ['no boxes', { boxes: {} }],
])('reports a message with %s as corrupt', async (_description, changes) => {
  const message = { ...(await createMessage(aline)), ...changes };

  expect(await decryptMessage(claude, message, thread)).toEqual({ type: 'corrupt' });
});

it('rejects a sender key that the thread does not list', async () => {
  const message = await createMessage(createKeyring('aline'));

  expect(await decryptMessage(claude, message, thread)).toEqual({ type: 'corrupt' });
});

it('rejects a message reflected to its sender as the recipient’s', async () => {
  const message = await createMessage(aline);
  const reflectedMessage = {
    ...message,
    ownerId: 'claude',
    senderKey: await claude.getPublicKey(),
    boxes: { aline: { ...message.boxes.claude, recipientKey: message.senderKey } },
  };

  expect(await decryptMessage(aline, reflectedMessage, thread)).toEqual({ type: 'corrupt' });
});

it('keeps the stored key after a failed keychain read', async () => {
  const keychain = { getSecret: () => Promise.reject(new Error('locked')), setSecret: jest.fn() };

  await expect(createKeyring('aline', keychain).getPublicKey()).rejects.toThrow('locked');
  expect(keychain.setSecret).not.toHaveBeenCalled();
});

it('gives both members the same safety code', () => {
  expect(calculateSafetyCode('first', 'second')).toEqual(calculateSafetyCode('second', 'first'));
});

it('changes the safety code when a key is substituted', () => {
  expect(calculateSafetyCode('first', 'second')).not.toEqual(calculateSafetyCode('first', 'third'));
});
